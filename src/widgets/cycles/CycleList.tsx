import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Columns3 from 'lucide-react-native/icons/columns-3';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import type { CycleListItem } from '../../features/cycles/cycleList';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP, LIST_DRAW_DISTANCE } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../shared/ui/FloatingAddButton';
import { ListRow } from '../../shared/ui/ListRow';
import { EmbryoStorageCard } from '../embryos/EmbryoStorageCard';
import { CycleCard } from './CycleCard';

const CycleListHeader = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Card unpadded>
        <ListRow
          icon={Columns3}
          title={t('history.title')}
          description={t('history.description')}
          onPress={() => navigation.navigate('TreatmentHistory')}
        />
      </Card>
      <EmbryoStorageCard />
    </View>
  );
};

const NoCyclesCard = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={RefreshCw}
        title={t('cycles.emptyTitle')}
        message={t('cycles.emptyMessage')}
      >
        <Button
          variant="primary"
          label={t('cycles.startFirst')}
          onPress={() => navigation.navigate('CycleForm')}
        />
      </EmptyState>
    </Card>
  );
};

type CycleListProps = { items: readonly CycleListItem[] };

export const CycleList = ({ items }: CycleListProps): ReactNode => {
  const today = useToday();
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={items}
      keyExtractor={({ cycle }) => cycle.id}
      // Anchoring would keep a newly added first card scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={items.length > 0 ? CycleListHeader : null}
      ListEmptyComponent={NoCyclesCard}
      renderItem={({ item }) => <CycleCard item={item} today={today} />}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
