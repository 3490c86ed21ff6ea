import type { ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import {
  buildHistoryShareText,
  hasHistoryDetails,
} from '../../features/history/historyWording';
import { useTreatmentHistory } from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { CycleComparison } from '../../widgets/history/CycleComparison';
import { HistoryTotalsCard } from '../../widgets/history/HistoryTotalsCard';
import { ShareTextButton } from '../../widgets/sharing/ShareTextButton';

export const TreatmentHistoryScreen = (): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const query = useTreatmentHistory();
  return (
    <Screen
      title={t('history.title')}
      headerActions={
        query.data && (
          <ShareTextButton
            label={t('history.share')}
            hasDetails={hasHistoryDetails(query.data)}
            buildText={includeDetails =>
              buildHistoryShareText(formatter, query.data, {
                today,
                includeDetails,
              })
            }
          />
        )
      }
    >
      <QueryContent query={query}>
        {history => (
          <ScrollContent>
            <HistoryTotalsCard history={history} />
            <CycleComparison summaries={history.summaries} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};
