import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

type NoDosesCardProps = { accessory?: ReactNode };

export const NoDosesCard = ({ accessory }: NoDosesCardProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card unpadded caption={t('doses.today')}>
      <ListRow
        title={t('doses.noneToday')}
        titleColor="muted"
        accessory={accessory}
      />
    </Card>
  );
};
