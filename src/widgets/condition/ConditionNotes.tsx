import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import type { CalendarDay } from '../../domain/condition/calendarDays';
import { hasSymptomsOrNote } from '../../domain/condition/conditionRules';
import type { ConditionLog } from '../../domain/records/conditionLog';
import {
  formatMood,
  formatSymptoms,
  formatTemperature,
} from '../../features/condition/formatCondition';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { TimelineRow } from '../../shared/ui/TimelineRow';

type ConditionRowProps = { log: ConditionLog; cycleDay: number | null };

const ConditionRow = ({ log, cycleDay }: ConditionRowProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();
  const { date, mood, symptoms, temperature, note } = log;
  const summary = joinParts(
    mood !== null && formatMood(t, mood),
    temperature !== null && formatTemperature(temperature),
  );
  return (
    <TimelineRow
      leadingWidth={64}
      leading={
        <>
          <AppText variant="label">{formatDate(date, 'dayMonth')}</AppText>
          {cycleDay !== null && (
            <AppText variant="caption" color="muted">
              {t('vocabulary.cycleDay', { day: cycleDay })}
            </AppText>
          )}
        </>
      }
      onPress={() => navigation.navigate('ConditionForm', { date })}
    >
      {symptoms.length > 0 && <AppText>{formatSymptoms(t, symptoms)}</AppText>}
      {note !== '' && (
        <AppText variant="label" numberOfLines={3}>
          {note}
        </AppText>
      )}
      {summary !== '' && (
        <AppText variant="caption" color="muted">
          {summary}
        </AppText>
      )}
    </TimelineRow>
  );
};

type ConditionNotesProps = { days: readonly CalendarDay[] };

/** The words that do not fit in the calendar's cells, newest first. */
export const ConditionNotes = ({ days }: ConditionNotesProps): ReactNode => {
  const { t } = useFormatter();
  const rows = days
    .flatMap(({ log, cycleDay }) =>
      log && hasSymptomsOrNote(log) ? { log, cycleDay } : [],
    )
    .reverse();
  return (
    <Card unpadded caption={t('condition.symptomsAndNotes')}>
      {rows.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          title={t('condition.emptyTitle')}
          message={t('condition.emptyMessage')}
        />
      )}
      {rows.map(row => (
        <ConditionRow key={row.log.date} {...row} />
      ))}
    </Card>
  );
};
