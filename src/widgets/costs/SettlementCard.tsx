import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  calculateBalance,
  isAffectedByRepayment,
} from '../../domain/costs/settlement';
import { PEOPLE } from '../../domain/records/fields';
import type { CostReport } from '../../features/costs/costReport';
import { formatBalance } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { Column, Columns } from '../../shared/ui/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { StatTile } from '../../shared/ui/StatTile';
import { OutstandingRow } from './OutstandingRow';

type SettlementCardProps = { report: CostReport };

/** Omitted when it would only repeat the all-time line. */
const PeriodBalanceRow = ({
  report: { expenses, totals, received, settlement },
}: SettlementCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const balance = calculateBalance(totals.paid);
  const isStillDue = !isAffectedByRepayment(expenses, settlement);
  if (
    expenses.length === 0 ||
    (isStillDue && balance === settlement.outstanding)
  )
    return null;
  return (
    <>
      <ListRow
        label={t(
          received > 0
            ? 'costs.settlement.beforeReceived'
            : 'costs.settlement.period',
        )}
        title={formatBalance(
          formatter,
          balance,
          isStillDue ? 'owes' : 'overpaid',
        )}
      />
      <Divider />
    </>
  );
};

export const SettlementCard = ({ report }: SettlementCardProps): ReactNode => {
  const { t, formatMoney, formatPerson } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card unpadded role="region" aria-label={t('costs.settlement.title')}>
      <CardSection style={styles.tiles}>
        <Columns>
          {PEOPLE.map(person => (
            <Column key={person}>
              <StatTile
                label={formatPerson(person)}
                value={formatMoney(report.totals.paid[person])}
              />
            </Column>
          ))}
        </Columns>
      </CardSection>
      <PeriodBalanceRow report={report} />
      <OutstandingRow outstanding={report.settlement.outstanding} />
      <Divider />
      <ListRow
        title={t('costs.history.open')}
        onPress={() =>
          navigation.navigate('PaymentHistory', { period: report.period })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  tiles: { paddingTop: 12, paddingBottom: 2 },
});
