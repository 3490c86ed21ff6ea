import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import type { ActionOutcome } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { useDiscardConfirmation } from '../../shared/ui/overlays/useDiscardConfirmation';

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

type TextSettingFormProps = TextSettingRowProps & {
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
};

const TextSettingForm = ({
  label,
  value,
  hint,
  schema,
  onSave,
  onDirtyChange,
  onSaved,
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
    if ((await onSave(text)).succeeded) onSaved();
  });

  return (
    <>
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
    </>
  );
};

/** A row whose text is edited in a sheet. */
export const TextSettingRow = (props: TextSettingRowProps): ReactNode => {
  const { label, value, placeholder = '' } = props;
  const confirmDiscard = useDiscardConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const [isDirty, setIsDirty] = useState(false);

  const closeSheet = (): void => setIsOpen(false);
  const confirmClose = async (): Promise<void> => {
    if (await confirmDiscard()) closeSheet();
  };

  return (
    <>
      <ListRow
        label={label}
        title={value || placeholder}
        titleColor={value ? 'ink' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={closeSheet}
        onCloseRequest={isDirty ? confirmClose : undefined}
      >
        <TextSettingForm
          {...props}
          onDirtyChange={setIsDirty}
          onSaved={closeSheet}
        />
      </Sheet>
    </>
  );
};
