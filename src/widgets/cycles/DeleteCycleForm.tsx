import { sum } from 'd3-array';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteCycle } from '../../features/cycles/cycleActions';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { useAction } from '../../features/data/useAction';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { ContinuingMedications } from './ContinuingMedications';

type DeleteCycleFormProps = { detail: CycleDetail; onCancel: () => void };

export const DeleteCycleForm = ({
  detail: { cycle, visits, totalCost },
  onCancel,
}: DeleteCycleFormProps): ReactNode => {
  const { t, formatCycleTitle, formatMoney } = useFormatter();
  const [stoppedMedicationIds, setStoppedMedicationIds] = useState<string[]>(
    [],
  );
  const runDeleteCycle = useAction(deleteCycle);
  const embryoEntryCount = sum(visits, visit => visit.embryoEntries.length);
  const prescriptionCount = sum(visits, visit => visit.prescriptions.length);

  return (
    <>
      <CardSection style={styles.section}>
        <Notice
          variant="caution"
          icon={Trash}
          title={t('cycles.delete.removed')}
          message={[
            formatCycleTitle(cycle),
            joinParts(
              t('cycles.visitCount', { count: visits.length }),
              embryoEntryCount > 0 &&
                t('cycles.delete.embryos', { count: embryoEntryCount }),
              prescriptionCount > 0 &&
                t('cycles.delete.prescriptions', { count: prescriptionCount }),
            ),
          ].join('\n')}
        />
        {totalCost > 0 && (
          <AppText variant="label" color="muted">
            {t('cycles.delete.costsKept', { amount: formatMoney(totalCost) })}
          </AppText>
        )}
      </CardSection>
      <ContinuingMedications
        stoppedIds={stoppedMedicationIds}
        onChange={setStoppedMedicationIds}
      />
      <CardSection style={styles.section}>
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() =>
            runDeleteCycle({ cycleId: cycle.id, stoppedMedicationIds })
          }
        />
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </CardSection>
    </>
  );
};

const styles = StyleSheet.create({ section: { gap: 8 } });
