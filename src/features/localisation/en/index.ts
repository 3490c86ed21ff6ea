import about from './about.json';
import backup from './backup.json';
import common from './common.json';
import condition from './condition.json';
import costs from './costs.json';
import cycles from './cycles.json';
import doses from './doses.json';
import history from './history.json';
import home from './home.json';
import lock from './lock.json';
import medications from './medications.json';
import onboarding from './onboarding.json';
import paperwork from './paperwork.json';
import reminders from './reminders.json';
import results from './results.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import validation from './validation.json';
import visits from './visits.json';
import vocabulary from './vocabulary.json';

export const EN_TRANSLATIONS = {
  about,
  backup,
  common,
  condition,
  costs,
  cycles,
  doses,
  history,
  home,
  lock,
  medications,
  onboarding,
  paperwork,
  reminders,
  results,
  search,
  settings,
  sharing,
  validation,
  visits,
  vocabulary,
};
