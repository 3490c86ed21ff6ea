import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CostPeriod } from '../../domain/costs/period';
import type { Repayment } from '../../domain/records/money';
import { formatTransfer } from '../../features/costs/costWording';
import type { PaymentHistory } from '../../features/costs/usePaymentHistory';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, CardSection } from '../../shared/ui/Card';
import { useItemSheet } from '../../shared/ui/overlays/useItemSheet';
import { PaymentRow } from './PaymentRow';
import { RepaymentSheet } from './RepaymentSheet';

type PaymentCardProps = {
  recordKind: 'repayment' | 'reimbursement';
  rows: ReactNode[];
  onAdd: () => void;
};

const PaymentCard = ({
  recordKind,
  rows,
  onAdd,
}: PaymentCardProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card unpadded caption={t(`costs.${recordKind}.listTitle`)}>
      <CardSection style={styles.header}>
        {rows.length === 0 && (
          <AppText variant="label" color="muted" align="center">
            {t(`costs.${recordKind}.empty`)}
          </AppText>
        )}
        <Button
          icon={Plus}
          label={t(`costs.${recordKind}.add`)}
          onPress={onAdd}
        />
      </CardSection>
      {rows}
    </Card>
  );
};

type RepaymentListProps = { history: PaymentHistory };

export const RepaymentList = ({
  history: { repayments, outstanding },
}: RepaymentListProps): ReactNode => {
  const formatter = useFormatter();
  const { item, isOpen, openSheet, closeSheet } =
    useItemSheet<Repayment | null>();
  return (
    <>
      <PaymentCard
        recordKind="repayment"
        onAdd={() => openSheet(null)}
        rows={repayments.map(repayment => (
          <PaymentRow
            key={repayment.id}
            showYear
            payment={repayment}
            title={formatTransfer(formatter, repayment.payer)}
            detail={repayment.note}
            onPress={() => openSheet(repayment)}
          />
        ))}
      />
      <RepaymentSheet
        isOpen={isOpen}
        stored={item}
        outstanding={outstanding}
        onClose={closeSheet}
      />
    </>
  );
};

type ReimbursementListProps = { history: PaymentHistory; period: CostPeriod };

export const ReimbursementList = ({
  history,
  period,
}: ReimbursementListProps): ReactNode => {
  const { t, formatCycleTitle, formatDateRange, formatPerson } = useFormatter();
  const navigation = useNavigation();
  return (
    <PaymentCard
      recordKind="reimbursement"
      onAdd={() => navigation.navigate('ReimbursementForm', { period })}
      rows={history.reimbursements.map(
        ({ cycle, coversFrom: from, coversTo: to, ...payment }) => (
          <PaymentRow
            key={payment.id}
            showYear
            payment={payment}
            title={t(`costs.reimbursement.kind.${payment.kind}`)}
            detail={joinParts(
              cycle
                ? formatCycleTitle(cycle)
                : from && to && formatDateRange({ from, to }),
              formatPerson(payment.recipient),
              payment.note,
            )}
            onPress={() =>
              navigation.navigate('ReimbursementForm', {
                period,
                reimbursementId: payment.id,
              })
            }
          />
        ),
      )}
    />
  );
};

const styles = StyleSheet.create({ header: { paddingVertical: 12, gap: 12 } });
