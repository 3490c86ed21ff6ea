import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EGG_COUNT_FIELDS } from '../../domain/visits/visitInput';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useVisitForm } from '../../features/visits/VisitFormContext';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Column, Columns } from '../../shared/ui/layout';
import { FieldInset } from './formParts';

export const EggFields = (): ReactNode => {
  const { t } = useFormatter();
  const { form } = useVisitForm();
  const retrievedText = useWatch({
    control: form.control,
    name: 'eggs.eggsRetrieved',
  });

  useEffect(() => {
    // The other counts are validated against this one.
    form.trigger(['eggs.eggsMature', 'eggs.eggsFertilised']);
  }, [form, retrievedText]);

  return (
    <FieldInset>
      <Columns>
        {EGG_COUNT_FIELDS.map(field => (
          <Column key={field}>
            <FormTextField
              form={form}
              name={`eggs.${field}`}
              label={t(`visits.eggs.${field}`)}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Columns>
    </FieldInset>
  );
};
