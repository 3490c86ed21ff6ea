import { tourCosts, tourPaperwork, tourSettlement } from './costFlows';
import {
  tourCycleDetail,
  tourCycleList,
  tourNewVisit,
  tourStoredVisit,
} from './cycleFlows';
import { tourHome } from './homeFlows';
import { tourDoses, tourNewMedication } from './medicationFlows';
import { tourBackup, tourSettings } from './settingsFlows';
import {
  tourEmptyLog,
  tourErrorScreens,
  tourLock,
  tourOnboarding,
} from './startupFlows';

/** Together these flows stop at every screen, sheet and dialog. Give each new one a stop. */
export const TOUR_FLOWS = {
  onboarding: tourOnboarding,
  'an empty log': tourEmptyLog,
  'Home, condition and search': tourHome,
  'the cycle list': tourCycleList,
  'cycle detail': tourCycleDetail,
  'a new visit': tourNewVisit,
  'a stored visit': tourStoredVisit,
  doses: tourDoses,
  'a new medication': tourNewMedication,
  costs: tourCosts,
  settlement: tourSettlement,
  paperwork: tourPaperwork,
  settings: tourSettings,
  'backup and restore': tourBackup,
  'the lock': tourLock,
  'the error screens': tourErrorScreens,
};
