import { createSaveChange, type Change } from '../../domain/records/changes';
import type { Medication } from '../../domain/records/medication';
import { parseMedicationId } from '../../domain/reminders/reminder';
import type { Tables } from '../../services/storage/repository';
import type { ActionContext } from '../data/action';
import { createPreferenceChanges } from '../settings/preferences';

type PlanMetadata = {
  /** The medications that the plan was made from. */
  medications: readonly Medication[];
  triggerIds: readonly string[];
  storedTimeZone: string | null;
};

const prepareNotificationIdChanges = async (
  { medications }: Tables<'medications'>,
  triggerIds: readonly string[],
): Promise<Change[]> => {
  // Grouping finds the ids left on stopped and finished courses without loading every course.
  const storedGroups = await medications.aggregate({
    groupColumns: ['notificationIds'],
  });
  const storedIds = storedGroups.flatMap(group => group.notificationIds);
  const medicationIds = new Set(
    [...storedIds, ...triggerIds].map(parseMedicationId),
  );
  const affectedMedications = await medications.list({
    where: { id: [...medicationIds] },
  });
  return affectedMedications.flatMap(medication => {
    const notificationIds = triggerIds
      .filter(id => parseMedicationId(id) === medication.id)
      .sort();
    return notificationIds.join() === medication.notificationIds.join()
      ? []
      : createSaveChange('medications', { ...medication, notificationIds });
  });
};

/** The zone is tracked only while a medication is running, because only then does a change matter. */
const createTimeZoneChanges = (
  { medications, storedTimeZone }: PlanMetadata,
  systemTimeZone: string,
): Change[] => {
  const timeZone = medications.length > 0 ? systemTimeZone : null;
  return timeZone === storedTimeZone
    ? []
    : createPreferenceChanges({
        timeZone,
        previousTimeZone: timeZone && storedTimeZone,
      });
};

/** Stores Medication.notificationIds and the plan's time zone. Writes only what has changed. */
export const savePlanMetadata = async (
  { repository, services }: ActionContext,
  metadata: PlanMetadata,
): Promise<void> =>
  repository.commit([
    ...(await prepareNotificationIdChanges(repository, metadata.triggerIds)),
    ...createTimeZoneChanges(metadata, services.clock.getTimeZone()),
  ]);
