import type { EmbryoInput } from '../embryos/embryoChanges';
import type { Schedule } from '../medications/createMedication';
import type { Expense } from '../records/money';
import type { EmbryoEntry, Prescription, Visit } from '../records/visit';
import type { PlacementRequest } from './placement';

export const EGG_COUNT_FIELDS = [
  'eggsRetrieved',
  'eggsMature',
  'eggsFertilised',
] as const;

/** `schedule` is set to add the prescription to the medications, which needs a dose. */
export type PrescriptionInput = Pick<
  Prescription,
  'id' | 'name' | 'dose' | 'unit' | 'route'
> & {
  schedule: Schedule | null;
};

/** `payee` and `coverage` apply to a new expense only. */
export type CostLine = Pick<
  Expense,
  | 'id'
  | 'amount'
  | 'category'
  | 'payer'
  | 'subsidyEligible'
  | 'payee'
  | 'coverage'
>;

export type AppointmentInput = PlacementRequest &
  Pick<Visit, 'time' | 'visitType'>;

/** Everything that one save of the visit form stores. */
export type VisitInput = PlacementRequest &
  Pick<
    Visit,
    | 'id'
    | 'time'
    | 'clinic'
    | 'visitType'
    | 'procedures'
    | 'results'
    | 'follicleResults'
    | 'note'
  > & {
    eggs: Pick<Visit, (typeof EGG_COUNT_FIELDS)[number]>;
    embryos: EmbryoInput[];
    /** Whether the culture results among `embryos` are stored on the preceding retrieval. */
    isEmbryoReport: boolean;
    prescriptions: PrescriptionInput[];
    costLines: CostLine[];
    appointment: AppointmentInput | null;
  };

/** A stored visit and the rows that reference it. */
export type VisitRecords = {
  visit: Visit;
  embryoEntries: EmbryoEntry[];
  prescriptions: Prescription[];
  expenses: Expense[];
  /** The visit booked at this one, while it is still planned. */
  appointment: Visit | null;
};
