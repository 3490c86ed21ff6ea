import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import {
  VisitFormContext,
  type VisitFormState,
} from '../../features/visits/VisitFormContext';
import type { VisitFormData } from '../../features/visits/visitFormData';
import { createVisitFormSchema } from '../../features/visits/visitFormSchema';

type VisitFormProviderProps = { data: VisitFormData; children: ReactNode };

export const VisitFormProvider = ({
  data,
  children,
}: VisitFormProviderProps): ReactNode => {
  const { t, formatProcedure } = useFormatter();
  const { currency, customProcedures } = useSettings();
  const resolver = useMemo(
    () =>
      zodResolver(
        createVisitFormSchema({
          t,
          formatProcedure,
          currency,
          customProcedures,
        }),
      ),
    [t, formatProcedure, currency, customProcedures],
  );
  const form = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { ...data.initialValues, ...data.draft?.changedValues },
  });

  useEffect(() => {
    // A draft can hold invalid input.
    if (data.draft) form.trigger();
  }, [data.draft, form]);

  const state = useMemo<VisitFormState>(
    () => ({
      ...data,
      form,
      setField: (name, value) =>
        form.setValue(name, value, { shouldValidate: true }),
    }),
    [data, form],
  );
  return <VisitFormContext value={state}>{children}</VisitFormContext>;
};
