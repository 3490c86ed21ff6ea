import type { TimelineEntry } from '../../domain/cycles/timeline';
import type { MedicationEvent } from '../../domain/medications/medicationEvents';
import type { EmbryoEntry, Prescription } from '../../domain/records/visit';
import type { LocalDate } from '../../shared/dates/localDate';
import { joinParts, type LanguageFormatter } from '../localisation/formatter';

export const formatEntryTitle = (
  { t }: LanguageFormatter,
  { visit }: TimelineEntry,
): string =>
  visit
    ? t(`vocabulary.visitType.${visit.visitType}`)
    : t('cycles.timeline.medication');

/** "Gonal-f 150 IU started" */
export const formatMedicationEvent = (
  { t, formatDose }: LanguageFormatter,
  event: MedicationEvent,
  today: LocalDate,
): string => {
  const { name } = event;
  if (event.type === 'oneOff')
    return t('cycles.medicationEvent.oneOff', { name, time: event.time });
  const type =
    event.type === 'started' && event.date > today ? 'starts' : event.type;
  return t(`cycles.medicationEvent.${type}`, {
    name,
    dose: formatDose(event.dose, event.unit),
  });
};

/** "Day-5 embryo 4AA × 2 · Frozen" */
export const formatEmbryoWithStatus = (
  { t, formatEmbryo }: LanguageFormatter,
  entry: EmbryoEntry,
): string =>
  joinParts(formatEmbryo(entry), t(`vocabulary.embryoStatus.${entry.status}`));

/** "Prescribed: Gonal-f 150 IU, Clomid". Omits those that a "started" event of the entry already states. */
export const formatPrescriptions = (
  { t, formatMedication }: LanguageFormatter,
  { visit, medicationEvents }: TimelineEntry,
): string => {
  const hasStartEvent = ({ name, dose, unit }: Prescription): boolean =>
    medicationEvents.some(
      event =>
        event.type === 'started' &&
        event.name === name &&
        event.dose === dose &&
        event.unit === unit,
    );
  const names = (visit?.prescriptions ?? [])
    .filter(prescription => !hasStartEvent(prescription))
    .map(formatMedication)
    .join(t('medications.listSeparator'));
  return names && t('cycles.timeline.prescribed', { names });
};
