import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import type { Schedule } from '../../../domain/medications/createMedication';
import type { MedicationWithLogs } from '../../../domain/medications/reviseMedication';
import { previewUpcomingDoses } from '../../../domain/medications/schedulePreview';
import { useCurrentMinute } from '../../../features/clock/useClock';
import { joinParts } from '../../../features/localisation/formatter';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { formatSchedule } from '../../../features/medications/scheduleWording';
import { CardSection } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/Notice';

type ScheduleSummaryProps = {
  schedule: Schedule;
  stored: MedicationWithLogs | null;
  isActive: boolean;
};

/** Reads the schedule back, so that a wrong day or time is noticed before it is saved. */
export const ScheduleSummary = ({
  schedule,
  stored,
  isActive,
}: ScheduleSummaryProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const doses = previewUpcomingDoses(schedule, stored, useCurrentMinute());
  const title = formatSchedule(formatter, schedule);
  const doseLines = doses.map(({ date, time }) =>
    joinParts(formatDate(date, 'weekdayDayMonth'), time),
  );
  return (
    <CardSection>
      {!isActive || doses.length === 0 ? (
        <Notice
          variant="caution"
          title={title}
          message={
            isActive
              ? t('medications.summary.noneUpcoming')
              : t('medications.summary.inactive')
          }
        />
      ) : (
        <Notice
          icon={CalendarClock}
          title={title}
          message={[
            t('medications.summary.next', { count: doses.length }),
            ...doseLines,
          ].join('\n')}
        />
      )}
    </CardSection>
  );
};
