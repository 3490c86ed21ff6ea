import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useCycleList } from '../../features/cycles/cycleList';
import { useFormatter } from '../../features/localisation/useFormatter';
import { IconButton } from '../../shared/ui/IconButton';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { CycleList } from '../../widgets/cycles/CycleList';
import { NewCycleButton } from '../../widgets/cycles/NewCycleButton';

export const CyclesScreen = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const query = useCycleList();
  return (
    <Screen
      title={t('common.tabs.Cycles')}
      isTab
      headerActions={
        <IconButton
          icon={Search}
          label={t('cycles.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <QueryContent query={query}>
        {items => (
          <>
            <CycleList items={items} />
            <NewCycleButton latestCycle={items[0]?.cycle} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
