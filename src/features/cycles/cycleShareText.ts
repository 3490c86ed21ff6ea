import { getCycleDay } from '../../domain/cycles/cycleDay';
import {
  isPlannedEntry,
  type TimelineEntry,
} from '../../domain/cycles/timeline';
import { listAttendedVisits } from '../../domain/visits/plannedVisit';
import type { LocalDate } from '../../shared/dates/localDate';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import { joinParts, type Formatter } from '../localisation/formatter';
import { hasVisitDetails } from '../visits/visitShareText';
import type { CycleDetail } from './cycleDetail';
import { formatCycleDates, formatEggCounts } from './cycleWording';
import {
  formatEmbryoWithStatus,
  formatEntryTitle,
  formatMedicationEvent,
  formatPrescriptions,
} from './timelineWording';

type ShareOptions = { today: LocalDate; includeDetails: boolean };

export const hasCycleDetails = ({ cycle, visits }: CycleDetail): boolean =>
  cycle.note !== '' || visits.some(hasVisitDetails);

/** The total and the embryos precede the timeline, because a long text is cut at its end. */
export const buildCycleShareText = (
  formatter: Formatter,
  { cycle, visits, timeline, eggs, medicationNames, totalCost }: CycleDetail,
  { today, includeDetails }: ShareOptions,
): string => {
  const { t, formatCycleTitle, formatDate, formatMoney, formatProcedure } =
    formatter;
  const listSeparator = t('medications.listSeparator');

  const summaryLines = [
    formatCycleTitle(cycle),
    joinParts(
      formatCycleDates(formatter, cycle, today),
      t(`vocabulary.outcome.${cycle.outcome}`),
    ),
    t('cycles.share.total', { amount: formatMoney(totalCost) }),
    joinParts(...formatEggCounts(formatter, eggs)),
    ...listAttendedVisits(visits, today)
      .flatMap(visit => visit.embryoEntries)
      .map(entry => formatEmbryoWithStatus(formatter, entry)),
    medicationNames.length > 0 &&
      t('cycles.share.medications', {
        names: medicationNames.join(listSeparator),
      }),
  ];

  const listEntryLines = (entry: TimelineEntry): (string | undefined)[] => {
    const { date, visit, medicationEvents } = entry;
    return [
      joinParts(
        t('vocabulary.cycleDay', { day: getCycleDay(cycle, date) }),
        formatDate(date, 'dayMonth'),
        formatEntryTitle(formatter, entry),
        isPlannedEntry(entry, today) && t('cycles.timeline.planned'),
        visit && visit.cost > 0 && formatMoney(visit.cost),
      ),
      visit?.procedures.map(formatProcedure).join(listSeparator),
      formatPrescriptions(formatter, entry),
      ...medicationEvents.map(event =>
        formatMedicationEvent(formatter, event, today),
      ),
      ...(visit && includeDetails
        ? [visit.results, visit.follicleResults, visit.note]
        : []),
    ];
  };

  return joinParagraphs([
    summaryLines,
    ...timeline.map(listEntryLines),
    [includeDetails && cycle.note],
  ]);
};
