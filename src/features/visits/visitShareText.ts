import { sumAmounts } from '../../domain/costs/totals';
import type { Cycle } from '../../domain/records/cycle';
import type { Visit } from '../../domain/records/visit';
import {
  EGG_COUNT_FIELDS,
  type VisitInput,
} from '../../domain/visits/visitInput';
import type { LocalDate } from '../../shared/dates/localDate';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import { joinParts, type Formatter } from '../localisation/formatter';
import { formatCycleAndDay } from './visitWording';

/** Built from the form's values, so that a visit can be shared before it is saved. */
export type SharedVisit = { visit: VisitInput; cycle: Cycle };

export const hasVisitDetails = ({
  results,
  follicleResults,
  note,
}: Pick<Visit, 'results' | 'follicleResults' | 'note'>): boolean =>
  [results, follicleResults, note].some(text => text !== '');

/** Embryos and the cost come before the lines of unbounded length, which truncation can cut. */
export const buildVisitShareText = (
  {
    t,
    formatDate,
    formatEmbryo,
    formatMedication,
    formatMoney,
    formatProcedure,
  }: Formatter,
  { visit, cycle }: SharedVisit,
  { includeDetails, today }: { includeDetails: boolean; today: LocalDate },
): string => {
  const formatLine = (
    label: string,
    ...values: (string | false | null)[]
  ): string => {
    const value = values.filter(Boolean).join(t('visits.share.separator'));
    return value && t('common.labelledValue', { label, value });
  };
  const formatDateTime = ({
    date,
    time,
  }: Pick<Visit, 'date' | 'time'>): string =>
    [formatDate(date, 'full'), time].filter(Boolean).join(' ');
  const { appointment, costLines, eggs } = visit;

  const headingLines = [
    joinParts(formatDateTime(visit), visit.date > today && t('visits.planned')),
    formatCycleAndDay(t, cycle, visit.date),
    joinParts(t(`vocabulary.visitType.${visit.visitType}`), visit.clinic),
  ];
  const summaryLines = [
    joinParts(
      ...EGG_COUNT_FIELDS.map(field =>
        formatLine(
          t(`visits.eggs.${field}`),
          eggs[field] !== null && String(eggs[field]),
        ),
      ),
    ),
    ...visit.embryos.map(embryo =>
      formatLine(
        t(`vocabulary.embryoStatus.${embryo.status}`),
        formatEmbryo(embryo),
      ),
    ),
    formatLine(
      t('visits.cost.label'),
      costLines.length > 0 && formatMoney(sumAmounts(costLines)),
    ),
    formatLine(
      t('visits.section.appointment'),
      appointment &&
        joinParts(
          formatDateTime(appointment),
          t(`vocabulary.visitType.${appointment.visitType}`),
        ),
    ),
  ];
  const treatmentLines = [
    formatLine(
      t('visits.procedures.title'),
      ...visit.procedures.map(formatProcedure),
    ),
    formatLine(
      t('visits.share.medications'),
      ...visit.prescriptions.map(formatMedication),
    ),
  ];
  const detailLines = [
    formatLine(t('visits.results.hormones'), visit.results),
    formatLine(t('visits.results.follicles'), visit.follicleResults),
    formatLine(t('common.note'), visit.note),
  ];
  return joinParagraphs([
    headingLines,
    summaryLines,
    treatmentLines,
    includeDetails ? detailLines : [],
  ]);
};
