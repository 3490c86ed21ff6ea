import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getCourseDates } from '../../domain/medications/course';
import {
  findRevisionError,
  type MedicationWithLogs,
} from '../../domain/medications/reviseMedication';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { ScheduleDraft } from '../../features/medications/scheduleDraft';
import {
  findScheduleErrors,
  scheduleSchema,
} from '../../features/medications/scheduleSchema';
import { Divider } from '../../shared/ui/Card';
import { FrequencyFields } from './schedule/FrequencyFields';
import { OneOffFields } from './schedule/OneOffFields';
import { PeriodFields } from './schedule/PeriodFields';
import type { ScheduleFieldProps } from './schedule/scheduleFieldProps';
import { ScheduleSummary } from './schedule/ScheduleSummary';
import { TimeFields } from './schedule/TimeFields';

type ScheduleEditorProps = {
  /** Start from createScheduleDraft, and parse with scheduleSchema. */
  value: ScheduleDraft;
  onChange: (value: ScheduleDraft) => void;
  /** The medication being edited, if any. */
  stored?: MedicationWithLogs | null;
  /** When false, the summary says that nothing will be scheduled. */
  isActive?: boolean;
};

/** Rows for an unpadded card, with inline errors and a summary. */
export const ScheduleEditor = memo(
  ({
    value,
    onChange,
    stored = null,
    isActive = true,
  }: ScheduleEditorProps): ReactNode => {
    const { t } = useFormatter();
    const today = useToday();
    const schedule = scheduleSchema.safeParse(value).data;
    const revisionError = stored && findRevisionError(stored, value, today);
    const firstDate = stored && getCourseDates(stored.medication).firstDate;
    const fieldProps: ScheduleFieldProps = {
      draft: value,
      errors: {
        ...findScheduleErrors(value),
        ...(revisionError && {
          startDate: t(`medications.errors.${revisionError}`),
        }),
      },
      startedOn:
        firstDate !== null && firstDate < today ? firstDate : undefined,
      onChange: changes => onChange({ ...value, ...changes }),
    };
    return (
      <View>
        <FrequencyFields {...fieldProps} />
        <Divider />
        {value.frequency === 'once' ? (
          <OneOffFields {...fieldProps} />
        ) : (
          <>
            <TimeFields {...fieldProps} />
            <Divider />
            <PeriodFields {...fieldProps} />
          </>
        )}
        {schedule && !revisionError && (
          <ScheduleSummary
            schedule={schedule}
            stored={stored}
            isActive={isActive}
          />
        )}
      </View>
    );
  },
);
