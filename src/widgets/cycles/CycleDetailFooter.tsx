import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenCosts } from '../../features/costs/useOpenCosts';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

type CycleDetailFooterProps = { detail: CycleDetail; onDelete: () => void };

export const CycleDetailFooter = ({
  detail: { cycle, totalCost },
  onDelete,
}: CycleDetailFooterProps): ReactNode => {
  const { t, formatMoney } = useFormatter();
  const openCosts = useOpenCosts();
  return (
    <View style={styles.footer}>
      <Card unpadded>
        <ListRow
          title={t('cycles.total')}
          titleColor="muted"
          accessory={
            <AppText variant="heading">{formatMoney(totalCost)}</AppText>
          }
          onPress={() => openCosts({ view: 'cycle', cycleId: cycle.id })}
        />
      </Card>
      <Card unpadded>
        <ListRow
          icon={Trash}
          title={t('cycles.delete.title')}
          titleColor="danger"
          trailing={null}
          onPress={onDelete}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
