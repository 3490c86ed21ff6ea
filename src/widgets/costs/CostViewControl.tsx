import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COST_VIEWS } from '../../features/costs/costPeriodSlice';
import { useCostSelection } from '../../features/costs/useCostSelection';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP } from '../../shared/theme/metrics';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';

export const CostViewControl = (): ReactNode => {
  const { t } = useFormatter();
  const { selection, updateSelection } = useCostSelection();
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('costs.view.label')}
        options={COST_VIEWS.map(value => ({
          value,
          label: t(`costs.view.${value}`),
        }))}
        value={selection.view}
        onChange={view => updateSelection({ view })}
      />
    </View>
  );
};

const styles = StyleSheet.create({ container: { paddingBottom: CARD_GAP } });
