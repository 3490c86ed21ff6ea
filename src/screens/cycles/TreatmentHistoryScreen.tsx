import type { ReactNode } from 'react';
import { useTreatmentHistory } from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { CycleComparison } from '../../widgets/history/CycleComparison';
import { HistoryTotalsCard } from '../../widgets/history/HistoryTotalsCard';
import { ShareHistoryButton } from '../../widgets/history/ShareHistoryButton';

export const TreatmentHistoryScreen = (): ReactNode => {
  const { t } = useFormatter();
  const query = useTreatmentHistory();
  return (
    <Screen
      title={t('history.title')}
      headerActions={query.data && <ShareHistoryButton history={query.data} />}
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
