import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
  normalizePassphrase,
} from '../../domain/backup/passphrase';
import { useFormatter } from '../localisation/useFormatter';

type NewPassphraseValues = { passphrase: string; confirmation: string };

const createNewPassphraseSchema = (
  t: TFunction,
): z.ZodType<NewPassphraseValues> =>
  z
    .object({
      passphrase: z
        .string()
        .refine(
          isPassphraseLongEnough,
          t('backup.tooShort', { min: MIN_PASSPHRASE_LENGTH }),
        ),
      confirmation: z.string(),
    })
    .refine(
      ({ passphrase, confirmation }) =>
        normalizePassphrase(passphrase) === normalizePassphrase(confirmation),
      { path: ['confirmation'], message: t('backup.mismatch') },
    );

export const useNewPassphraseForm = (): UseFormReturn<NewPassphraseValues> => {
  const { t } = useFormatter();
  const form = useForm<NewPassphraseValues>({
    mode: 'onChange',
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(createNewPassphraseSchema(t)),
  });
  // react-hook-form updates only the edited field's error, and a mismatch depends on both fields.
  useEffect(
    () =>
      form.watch(({ confirmation }, { name }) => {
        if (name === 'passphrase' && confirmation) form.trigger('confirmation');
      }).unsubscribe,
    [form],
  );
  return form;
};
