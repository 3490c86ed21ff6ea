import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import type { DoseLog, Medication } from '../records/medication';

export type TakenTotal = { name: string; unit: string; total: number };

/** Sums the taken doses by medication name and unit, in the order of `medications`. */
export const sumTakenDoses = (
  medications: readonly Pick<Medication, 'id' | 'name'>[],
  logs: readonly Pick<DoseLog, 'medicationId' | 'status' | 'dose' | 'unit'>[],
): TakenTotal[] => {
  const totals = new Map<string, TakenTotal>();
  for (const { id, name } of medications) {
    const normalizedName = normalizeSearchText(name);
    for (const { medicationId, status, dose, unit } of logs) {
      if (medicationId !== id || status !== 'taken') continue;
      const key = `${normalizedName}\n${unit}`;
      const entry = totals.get(key) ?? { name, unit, total: 0 };
      totals.set(key, { ...entry, total: entry.total + dose });
    }
  }
  return [...totals.values()];
};
