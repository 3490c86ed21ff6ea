import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  MAX_LEGAL_NAME_LENGTH,
  MAX_PAYEE_LENGTH,
  type TaxName,
} from '../../domain/paperwork/taxNames';
import { useAction } from '../../features/data/useAction';
import type { Formatter } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { saveTaxNames } from '../../features/paperwork/taxActions';
import { createTaxNamesFormSchema } from '../../features/paperwork/taxNamesForm';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import type { SheetFormProps } from '../../shared/ui/overlays/FormSheet';

const describeName = (
  { t, formatPerson }: Formatter,
  name: TaxName,
): { label: string; hint: string } => {
  if (name.kind === 'person')
    return {
      label: t('paperwork.names.person', { name: formatPerson(name.person) }),
      hint: t('paperwork.names.personHint'),
    };
  return {
    label:
      name.kind === 'missingPayee'
        ? t('paperwork.names.missingPayee', {
            category: t(`vocabulary.category.${name.category}`),
          })
        : t('paperwork.names.longPayee', { payee: name.text }),
    hint: t('paperwork.names.payeeHint', { count: name.expenseIds.length }),
  };
};

type TaxNamesFormProps = SheetFormProps & {
  initialNames: TaxName[];
  submitLabel: string;
};

export const TaxNamesForm = ({
  initialNames,
  submitLabel,
  onDirtyChange,
  onDone,
}: TaxNamesFormProps): ReactNode => {
  const formatter = useFormatter();
  const [names] = useState(initialNames);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { texts: names.map(({ text }) => text) },
    resolver: zodResolver(createTaxNamesFormSchema(names)),
  });
  const {
    trigger,
    formState: { errors, isDirty },
  } = form;
  const runSave = useAction(saveTaxNames);
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  // A name that is too long shows its error at once; a blank one only after a submit.
  useEffect(() => {
    trigger(
      names.flatMap(({ text }, index) =>
        text === '' ? [] : [`texts.${index}` as const],
      ),
    );
  }, [names, trigger]);

  const submitForm = form.handleSubmit(async ({ texts }) => {
    const { succeeded } = await runSave(
      names.map((name, index) => ({
        ...name,
        text: texts[index] ?? name.text,
      })),
    );
    if (succeeded) onDone();
  });

  return (
    <CardSection style={styles.form}>
      <AppText variant="label" color="muted">
        {formatter.t('paperwork.names.introduction', {
          nameMax: MAX_LEGAL_NAME_LENGTH,
          payeeMax: MAX_PAYEE_LENGTH,
        })}
      </AppText>
      {names.map((name, index) => (
        <FormTextField
          key={index}
          form={form}
          name={`texts.${index}`}
          autoCapitalize="words"
          {...describeName(formatter, name)}
        />
      ))}
      <Button
        variant="primary"
        label={submitLabel}
        disabled={errors.texts !== undefined}
        onPress={submitForm}
      />
    </CardSection>
  );
};

const styles = StyleSheet.create({ form: { gap: 12 } });
