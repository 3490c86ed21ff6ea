import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import type { ActionOutcome } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import {
  FormSheet,
  type SheetFormProps,
} from '../../shared/ui/overlays/FormSheet';

type TextSettingRowProps = {
  label: string;
  value: string;
  /** Shown in the row while `value` is blank. */
  placeholder?: string;
  hint: string;
  schema: z.ZodType<string>;
  /** Receives the trimmed text. */
  onSave: (text: string) => Promise<ActionOutcome<void>>;
};

type TextSettingFormProps = TextSettingRowProps & SheetFormProps;

const TextSettingForm = ({
  label,
  value,
  hint,
  schema,
  onSave,
  onDirtyChange,
  onDone,
}: TextSettingFormProps): ReactNode => {
  const { t } = useFormatter();
  const form = useForm({
    mode: 'onChange',
    defaultValues: { text: value },
    resolver: zodResolver(z.object({ text: z.string().trim().pipe(schema) })),
  });
  const { isDirty, errors } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = form.handleSubmit(async ({ text }) => {
    if ((await onSave(text)).succeeded) onDone();
  });

  return (
    <CardSection>
      <FormTextField
        form={form}
        name="text"
        label={label}
        labelHidden
        hint={hint}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="primary"
        label={t('common.save')}
        disabled={errors.text !== undefined}
        onPress={submitForm}
      />
    </CardSection>
  );
};

/** A row whose text is edited in a sheet. */
export const TextSettingRow = (props: TextSettingRowProps): ReactNode => {
  const { label, value, placeholder = '' } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        label={label}
        title={value || placeholder}
        titleColor={value ? 'ink' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      <FormSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {formProps => <TextSettingForm {...props} {...formProps} />}
      </FormSheet>
    </>
  );
};
