import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import {
  isPlannedEntry,
  type TimelineEntry,
} from '../../domain/cycles/timeline';
import type { Cycle } from '../../domain/records/cycle';
import {
  formatEntryTitle,
  formatPrescriptions,
} from '../../features/cycles/timelineWording';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { toHalfWidth } from '../../shared/text/toHalfWidth';
import { AppText } from '../../shared/ui/AppText';
import { SpacedRow } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';
import { TimelineRow } from '../../shared/ui/TimelineRow';
import { useStackedLayout } from '../../shared/ui/viewPlatform';
import { TimelineTags } from './TimelineTags';

/** Results and notes can be 10,000 characters long; the visit form shows them whole. */
const MAX_RESULT_LINES = 4;
const MAX_NOTE_LINES = 2;

type DayLabelProps = { day: number; date: LocalDate; isToday: boolean };

const DayLabel = ({ day, date, isToday }: DayLabelProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const separator = useStackedLayout() ? ' ' : '\n';
  return (
    <>
      <AppText variant="caption" color="muted" align="center">
        {t('cycles.timeline.day')}
        {separator}
        <AppText variant="heading" color={isToday ? 'accentText' : 'ink'}>
          {day}
        </AppText>
      </AppText>
      <AppText variant="caption" color="muted" style={styles.date}>
        {formatDate(date, 'dayMonth')}
      </AppText>
    </>
  );
};

type DetailLineProps = {
  text: string;
  color?: 'ink' | 'muted';
  numberOfLines?: number;
};

const DetailLine = ({
  text,
  color = 'muted',
  numberOfLines,
}: DetailLineProps): ReactNode =>
  text !== '' && (
    <AppText variant="caption" color={color} numberOfLines={numberOfLines}>
      {text}
    </AppText>
  );

type VisitDetailsProps = { entry: TimelineEntry };

const VisitDetails = ({ entry }: VisitDetailsProps): ReactNode => {
  const formatter = useFormatter();
  const { visit } = entry;
  if (visit === null) return null;
  return (
    <>
      <DetailLine
        text={joinParts(...visit.procedures.map(formatter.formatProcedure))}
      />
      <DetailLine
        text={toHalfWidth(visit.results)}
        color="ink"
        numberOfLines={MAX_RESULT_LINES}
      />
      <DetailLine
        text={toHalfWidth(visit.follicleResults)}
        color="ink"
        numberOfLines={MAX_RESULT_LINES}
      />
      <DetailLine text={formatPrescriptions(formatter, entry)} />
      <DetailLine text={visit.note} numberOfLines={MAX_NOTE_LINES} />
    </>
  );
};

type TimelineEntryRowProps = {
  cycle: Cycle;
  entry: TimelineEntry;
  today: LocalDate;
};

export const TimelineEntryRow = ({
  cycle,
  entry,
  today,
}: TimelineEntryRowProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatMoney } = formatter;
  const navigation = useNavigation();
  const { date, visit } = entry;
  const openVisit = visit
    ? () =>
        navigation.navigate('VisitForm', {
          visitId: visit.id,
          cycleId: cycle.id,
        })
    : undefined;
  return (
    <TimelineRow
      leading={
        <DayLabel
          day={getCycleDay(cycle, date)}
          date={date}
          isToday={date === today}
        />
      }
      onPress={openVisit}
    >
      <SpacedRow>
        <AppText>{formatEntryTitle(formatter, entry)}</AppText>
        {isPlannedEntry(entry, today) && (
          <Tag
            neutral
            label={joinParts(t('cycles.timeline.planned'), visit?.time)}
          />
        )}
        {visit && visit.cost > 0 && (
          <AppText variant="label" color="muted">
            {formatMoney(visit.cost)}
          </AppText>
        )}
      </SpacedRow>
      <VisitDetails entry={entry} />
      <TimelineTags entry={entry} today={today} />
    </TimelineRow>
  );
};

const styles = StyleSheet.create({
  // Takes the spare height, which aligns the label with the top of a tall row.
  date: { flexGrow: 1 },
});
