import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';

type NoMedicationsCardProps = { onAdd: () => void };

export const NoMedicationsCard = ({
  onAdd,
}: NoMedicationsCardProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card>
      <EmptyState
        icon={Pill}
        title={t('medications.emptyTitle')}
        message={t('medications.emptyMessage')}
      >
        <Button
          variant="primary"
          label={t('medications.addFromEmpty')}
          onPress={onAdd}
        />
      </EmptyState>
    </Card>
  );
};
