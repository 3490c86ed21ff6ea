import { useState, type ReactNode } from 'react';
import { formatBalance } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { RepaymentSheet } from './RepaymentSheet';

type OutstandingRowProps = { outstanding: number };

export const OutstandingRow = ({
  outstanding,
}: OutstandingRowProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        label={t('costs.settlement.outstanding')}
        title={formatBalance(formatter, outstanding, 'owes')}
        accessory={
          outstanding !== 0 && (
            <Button
              variant="link"
              label={t('costs.settlement.settleUp')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <RepaymentSheet
        isOpen={isSheetOpen}
        outstanding={outstanding}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
