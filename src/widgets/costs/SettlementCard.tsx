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
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { Column, Columns, SpacedRow } from '../../shared/ui/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { StatTile } from '../../shared/ui/StatTile';
import { OutstandingRow } from './OutstandingRow';

type SettlementCardProps = { report: CostReport };

const PeriodShares = ({
  report: { expenses, totals, received, settlement },
}: SettlementCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatMoney, formatPerson } = formatter;
  const balance = calculateBalance(totals.paid);
  const isStillDue = !isAffectedByRepayment(expenses, settlement);
  const equalsOutstanding = isStillDue && balance === settlement.outstanding;
  return (
    <CardSection style={styles.shares}>
      <Columns>
        {PEOPLE.map(person => (
          <Column key={person}>
            <StatTile
              label={formatPerson(person)}
              value={formatMoney(totals.paid[person])}
            />
          </Column>
        ))}
      </Columns>
      {!equalsOutstanding && (
        <SpacedRow>
          <AppText variant="caption" color="muted">
            {t(
              received > 0
                ? 'costs.settlement.beforeReceived'
                : 'costs.settlement.period',
            )}
          </AppText>
          <AppText variant="label">
            {formatBalance(
              formatter,
              balance,
              isStillDue ? 'owes' : 'overpaid',
            )}
          </AppText>
        </SpacedRow>
      )}
    </CardSection>
  );
};

export const SettlementCard = ({ report }: SettlementCardProps): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card unpadded role="region" aria-label={t('costs.settlement.title')}>
      {report.expenses.length > 0 && (
        <>
          <PeriodShares report={report} />
          <Divider />
        </>
      )}
      <OutstandingRow outstanding={report.settlement.outstanding} />
      <Divider />
      <ListRow
        title={t('costs.history.title')}
        onPress={() =>
          navigation.navigate('PaymentHistory', { period: report.period })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({ shares: { paddingVertical: 12, gap: 10 } });
