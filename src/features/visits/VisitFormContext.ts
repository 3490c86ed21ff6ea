import { createContext } from 'react';
import {
  useWatch,
  type UseFormReturn,
  type UseFormSetValue,
} from 'react-hook-form';
import {
  resolveVisitPlacements,
  type VisitPlacements,
} from '../../domain/visits/placement';
import type { VisitInput } from '../../domain/visits/visitInput';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useToday } from '../clock/useClock';
import type { VisitFormData } from './visitFormData';
import { toAppointmentInput } from './visitFormSchema';
import type { VisitFormValues } from './visitFormValues';

export type VisitFormState = VisitFormData & {
  form: UseFormReturn<VisitFormValues, unknown, VisitInput>;
  /** Sets a value and validates it, as typing does. */
  setField: UseFormSetValue<VisitFormValues>;
};

export const VisitFormContext = createContext<VisitFormState | null>(null);

export const useVisitForm = (): VisitFormState =>
  useRequiredContext(VisitFormContext, 'VisitFormContext');

/** The cycles in which the form's current dates would be saved. */
export const useVisitPlacements = (): VisitPlacements => {
  const { form, cycles, originCycleId } = useVisitForm();
  const { createId } = useServices();
  const today = useToday();
  const [date, cycleFix, appointment] = useWatch({
    control: form.control,
    name: ['date', 'cycleFix', 'appointment'],
  });
  return resolveVisitPlacements(
    { date, cycleFix, appointment: toAppointmentInput(appointment) },
    { cycles, originCycleId, today, createId },
  );
};
