import type { ReactNode } from 'react';
import { USUAL_SECTIONS } from '../../domain/visits/visitTypeDefaults';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useVisitForm } from '../../features/visits/VisitFormContext';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { FieldInset } from './formParts';

export const NoteField = (): ReactNode => {
  const { t } = useFormatter();
  const { form } = useVisitForm();
  const hasSectionTitle =
    !USUAL_SECTIONS[form.getValues('visitType')].includes('note');
  return (
    <FieldInset>
      <FormTextField
        form={form}
        name="note"
        label={t('common.note')}
        labelHidden={hasSectionTitle}
        multiline
      />
    </FieldInset>
  );
};
