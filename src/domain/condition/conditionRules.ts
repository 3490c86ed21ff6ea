import type { LocalDate } from '../../shared/dates/localDate';
import {
  parseDecimal,
  type NumberParseResult,
} from '../../shared/numbers/parseNumber';
import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../records/changes';
import type { ConditionLog } from '../records/conditionLog';

export const createEmptyConditionLog = (date: LocalDate): ConditionLog => ({
  date,
  mood: null,
  symptoms: [],
  temperature: null,
  note: '',
});

export const hasSymptomsOrNote = (log: ConditionLog): boolean =>
  log.symptoms.length > 0 || log.note !== '';

const isEmptyConditionLog = (log: ConditionLog): boolean =>
  log.mood === null && log.temperature === null && !hasSymptomsOrNote(log);

/** A day with nothing recorded has no row. */
export const createConditionChange = (log: ConditionLog): Change =>
  isEmptyConditionLog(log)
    ? createDeleteChange('conditionLogs', log.date)
    : createSaveChange('conditionLogs', log);

const CELSIUS_SUFFIX = /(?:[°度] ?c?|c)$/i;
/** `36度5分` is the spoken Japanese form of 36.5. */
const DEGREES_AND_TENTHS = /^(\d+)度(\d)分?$/;

export const parseTemperature = (text: string): NumberParseResult => {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(DEGREES_AND_TENTHS, '$1.$2')
    .replace(CELSIUS_SUFFIX, '');
  return digits === '' ? { error: 'notNumber' } : parseDecimal(digits);
};
