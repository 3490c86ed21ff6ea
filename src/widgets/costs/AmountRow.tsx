import type { ReactNode } from 'react';
import { formatAmountLine } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { SpacedRow } from '../../shared/ui/layout';

type AmountRowProps = { label: string; amount: number; emphasized?: boolean };

export const AmountRow = ({
  label,
  amount,
  emphasized,
}: AmountRowProps): ReactNode => {
  const formatter = useFormatter();
  const variant = emphasized ? 'body' : 'label';
  const weight = emphasized ? 'medium' : 'regular';
  return (
    <SpacedRow
      accessible
      role="group"
      aria-label={formatAmountLine(formatter, label, amount)}
    >
      <AppText variant={variant} weight={weight}>
        {label}
      </AppText>
      <AppText
        variant={variant}
        weight={weight}
        color={emphasized ? 'ink' : 'muted'}
      >
        {formatter.formatMoney(amount)}
      </AppText>
    </SpacedRow>
  );
};
