import { toLocalDate } from '../../shared/dates/localDate';
import type { ScheduledDose } from '../doses/schedule';
import { listUpcomingDoses } from '../doses/upcomingDoses';
import { resumeMedication } from './course';
import { createMedication, type Schedule } from './createMedication';
import { reviseMedication, type MedicationWithLogs } from './reviseMedication';

const PREVIEW_DOSE_COUNT = 3;

/** Fields that a medication needs and that have no effect on when its doses are due. */
const BLANK_DETAILS = { name: '', dose: 1, unit: '', route: 'other' } as const;

/** When the next doses would be due if `schedule` were saved as active. `stored` is null for a new course. */
export const previewUpcomingDoses = (
  schedule: Schedule,
  stored: MedicationWithLogs | null,
  now: Date,
): Pick<ScheduledDose, 'date' | 'time'>[] => {
  const details = { ...BLANK_DETAILS, schedule };
  const medication = stored
    ? resumeMedication(reviseMedication(stored, details, toLocalDate(now)), now)
    : createMedication({ ...details, id: 'preview', cycleId: null }, now);
  const logs = stored?.logs ?? [];
  return listUpcomingDoses(medication, logs, now, PREVIEW_DOSE_COUNT);
};
