import type { ReactNode } from 'react';
import { usePaymentHistory } from '../../features/costs/usePaymentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { OutstandingRow } from '../../widgets/costs/OutstandingRow';
import {
  ReimbursementList,
  RepaymentList,
} from '../../widgets/costs/PaymentLists';

export const PaymentHistoryScreen = ({
  route,
}: RouteProps<'PaymentHistory'>): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('costs.history.title')}>
      <QueryContent query={usePaymentHistory()}>
        {history => (
          <ScrollContent>
            <Card unpadded>
              <OutstandingRow outstanding={history.outstanding} />
              <Divider />
              <CardSection>
                <AppText variant="caption" color="muted">
                  {t('costs.history.explanation')}
                </AppText>
              </CardSection>
            </Card>
            <ReimbursementList history={history} period={route.params.period} />
            <RepaymentList history={history} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};
