// English and Japanese use the same digit grouping.
const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 6 });

export const formatNumber = (value: number): string =>
  numberFormat.format(value);

const SUFFIX_CURRENCIES = ['円', '元', '원'];

export const formatAmount = (amount: number, currency: string): string => {
  const sign = amount < 0 ? '−' : '';
  const digits = formatNumber(Math.abs(amount));
  return SUFFIX_CURRENCIES.includes(currency)
    ? `${sign}${digits}${currency}`
    : `${sign}${currency}${digits}`;
};
