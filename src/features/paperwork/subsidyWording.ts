import type { SubsidySheet } from '../../domain/paperwork/subsidySheet';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import { formatAmountLine, formatCoverage } from '../costs/costWording';
import type { Formatter } from '../localisation/formatter';

export const formatTreatmentDates = (
  { t, formatDateRange }: Formatter,
  { treatmentRange }: SubsidySheet,
): string =>
  treatmentRange
    ? formatDateRange(treatmentRange)
    : t('paperwork.subsidy.noVisits');

export const buildSubsidyText = (
  formatter: Formatter,
  sheet: SubsidySheet,
): string => {
  const { t } = formatter;
  return joinParagraphs([
    [
      t('paperwork.subsidy.title'),
      t('common.labelledValue', {
        label: t('paperwork.subsidy.treatmentDates'),
        value: formatTreatmentDates(formatter, sheet),
      }),
      formatAmountLine(
        formatter,
        t('paperwork.subsidy.total'),
        sheet.totals.total,
      ),
    ],
    ...sheet.payees.map(({ payee, totals }) => [
      formatAmountLine(
        formatter,
        payee || t('paperwork.noPayee'),
        totals.total,
      ),
      ...totals.byCoverage.map(
        ({ key, amount }) =>
          `- ${formatAmountLine(formatter, formatCoverage(formatter, key), amount)}`,
      ),
    ]),
  ]);
};
