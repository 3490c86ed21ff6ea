import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenCosts } from '../../features/costs/useOpenCosts';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { DeleteCard } from '../../shared/ui/DeleteRow';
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
      <DeleteCard label={t('cycles.delete.title')} onPress={onDelete} />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
