import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Screen } from '../../shared/ui/screen/Screen';
import { DoseHistoryList } from '../../widgets/doses/DoseHistoryList';

export const DoseHistoryScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('doses.history.title')}>
      <DoseHistoryList />
    </Screen>
  );
};
