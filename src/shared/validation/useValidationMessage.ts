import { useTranslation } from 'react-i18next';
import { formatNumber } from '../numbers/formatNumber';

const VALIDATION_CODES = [
  'required',
  'tooLong',
  'notNumber',
  'notInteger',
  'negative',
  'ambiguousSeparator',
  'outOfRange',
  'invalidDate',
  'invalidTime',
  'invalidCurrency',
] as const;

/** Translates an `error` of the form `code` or `code:min:max`. Any other text is returned unchanged. */
export const useValidationMessage = (error: string): string => {
  const { t } = useTranslation();
  const [prefix, min, max] = error.split(':');
  const code = VALIDATION_CODES.find(knownCode => knownCode === prefix);
  if (code === undefined) return error;
  return t(`validation.${code}`, {
    min: formatNumber(Number(min)),
    max: formatNumber(Number(max)),
  });
};
