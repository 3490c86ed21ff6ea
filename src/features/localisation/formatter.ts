import type { TFunction } from 'i18next';
import type { Cycle } from '../../domain/records/cycle';
import type { Person } from '../../domain/records/fields';
import { STANDARD_UNITS } from '../../domain/records/medication';
import {
  STANDARD_PROCEDURES,
  type EmbryoEntry,
  type Prescription,
} from '../../domain/records/visit';
import {
  createDateFormat,
  type DateFormat,
} from '../../shared/dates/useDateFormat';
import type { Language } from '../../shared/language';
import { formatAmount, formatNumber } from '../../shared/numbers/formatNumber';
import { toHalfWidth } from '../../shared/text/toHalfWidth';
import type { Settings } from '../settings/readSettings';
import { getI18n } from './i18n';

/** Joins the non-empty parts with a middle dot. */
export const joinParts = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');

/** Wording that depends on the language alone, so notification handlers can use it. */
export type LanguageFormatter = DateFormat & {
  t: TFunction;
  /** "Cycle 6 · IVF" */
  formatCycleTitle: (cycle: Pick<Cycle, 'number' | 'treatmentType'>) => string;
  formatUnit: (unit: string, amount?: number) => string;
  /** "2 tablets" */
  formatDose: (amount: number, unit: string) => string;
  /** "Gonal-f 150 IU", or the name alone when `dose` is null. */
  formatMedication: (
    medication: Pick<Prescription, 'name' | 'dose' | 'unit'>,
  ) => string;
  formatProcedure: (procedure: string) => string;
  /** "Day-5 embryo 4AA × 2" */
  formatEmbryo: (
    embryo: Pick<EmbryoEntry, 'dayStage' | 'grade' | 'count'>,
  ) => string;
};

type Translate = (key: string, values?: object) => string;

/** Caches texts that have no placeholders, which search and exports look up several times for each record. */
const createTranslator = (language: Language): TFunction => {
  const translate = getI18n(language).getFixedT(language) as Translate;
  const textsByKey: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values
      ? translate(key, values)
      : (textsByKey[key] ??= translate(key))) as TFunction;
};

export const createLanguageFormatter = (
  language: Language,
): LanguageFormatter => {
  const t = createTranslator(language);

  const formatUnit: LanguageFormatter['formatUnit'] = (unit, amount = 1) => {
    const standardUnit = STANDARD_UNITS.find(key => key === unit);
    return standardUnit
      ? t(`vocabulary.unit.${standardUnit}`, { count: amount })
      : unit;
  };

  const formatDose: LanguageFormatter['formatDose'] = (amount, unit) =>
    t('vocabulary.dose', {
      amount: formatNumber(amount),
      unit: formatUnit(unit, amount),
    }).trim();

  return {
    ...createDateFormat(language),
    t,
    formatCycleTitle: ({ number, treatmentType }) =>
      joinParts(
        t('vocabulary.cycleName', { number }),
        t(`vocabulary.treatmentType.${treatmentType}`),
      ),
    formatUnit,
    formatDose,
    formatMedication: ({ name, dose, unit }) =>
      dose === null ? name : `${name} ${formatDose(dose, unit)}`,
    formatProcedure: procedure => {
      const standardProcedure = STANDARD_PROCEDURES.find(
        key => key === procedure,
      );
      return standardProcedure
        ? t(`vocabulary.procedure.${standardProcedure}`)
        : procedure;
    },
    formatEmbryo: ({ dayStage, grade, count }) =>
      [
        t('vocabulary.embryo', { stage: dayStage }),
        toHalfWidth(grade),
        count > 1 && `× ${count}`,
      ]
        .filter(Boolean)
        .join(' '),
  };
};

export type Formatter = LanguageFormatter & {
  formatMoney: (amount: number) => string;
  formatPerson: (person: Person) => string;
};

type FormatterSettings = Pick<
  Settings,
  'currency' | 'partnerName' | 'myPayerName' | 'partnerPayerName'
>;

export const createFormatter = (
  language: Language,
  settings: FormatterSettings,
): Formatter => {
  const languageFormatter = createLanguageFormatter(language);
  const customNames = {
    me: settings.myPayerName,
    partner: settings.partnerPayerName || settings.partnerName,
  };
  return {
    ...languageFormatter,
    formatMoney: amount => formatAmount(amount, settings.currency),
    formatPerson: person =>
      customNames[person] || languageFormatter.t(`vocabulary.person.${person}`),
  };
};
