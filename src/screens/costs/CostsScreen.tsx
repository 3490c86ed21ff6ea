import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactNode } from 'react';
import {
  useCostReport,
  type CostReport,
} from '../../features/costs/costReport';
import { buildTotalsText } from '../../features/costs/costWording';
import { useCostSelection } from '../../features/costs/useCostSelection';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../shared/ui/FloatingAddButton';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { CostViewControl } from '../../widgets/costs/CostViewControl';
import { ExpenseList } from '../../widgets/costs/ExpenseList';
import { SettlementCard } from '../../widgets/costs/SettlementCard';
import { TotalsCard } from '../../widgets/costs/TotalsCard';
import { PaperworkMenu } from '../../widgets/paperwork/PaperworkMenu';
import { ShareTextButton } from '../../widgets/sharing/ShareTextButton';

type CostReportListProps = { report: CostReport };

/** Memoized, so that the previous report is not rendered again while the next one loads. */
const CostReportList = memo(({ report }: CostReportListProps): ReactNode => (
  <ExpenseList
    expenses={report.expenses}
    header={
      <>
        <TotalsCard report={report} />
        <SettlementCard report={report} />
      </>
    }
  />
));

export const CostsScreen = (): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const query = useCostReport(useCostSelection().selection);
  const { data: report } = query;
  const cycleId =
    report?.period.kind === 'cycle' ? report.period.cycle.id : undefined;
  return (
    <Screen
      isTab
      title={t('common.tabs.Costs')}
      headerActions={
        report && (
          <>
            <PaperworkMenu report={report} />
            <ShareTextButton
              label={t('costs.share.button')}
              buildText={() => buildTotalsText(formatter, report)}
            />
          </>
        )
      }
    >
      <CostViewControl />
      <QueryContent query={query}>
        {data =>
          data ? (
            <CostReportList report={data} />
          ) : (
            <ScrollContent bottomPadding={FLOATING_BUTTON_CLEARANCE}>
              <Card unpadded>
                <EmptyState
                  icon={RefreshCw}
                  title={t('costs.noCycles.title')}
                  message={t('costs.noCycles.message')}
                >
                  <Button
                    label={t('costs.noCycles.start')}
                    onPress={() => navigation.navigate('CycleForm')}
                  />
                </EmptyState>
              </Card>
            </ScrollContent>
          )
        }
      </QueryContent>
      <FloatingAddButton
        label={t('costs.expense.add')}
        onPress={() => navigation.navigate('ExpenseForm', { cycleId })}
      />
    </Screen>
  );
};
