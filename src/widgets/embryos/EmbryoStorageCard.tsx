import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEmbryoStorage } from '../../features/embryos/embryoStorage';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { StoredEmbryoList } from './StoredEmbryoList';

/** Renders nothing while no embryo is in storage. A row opens the visit that it is recorded on. */
export const EmbryoStorageCard = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { data: storage } = useEmbryoStorage();
  if (!storage?.totalCount) return null;
  return (
    <Card unpadded role="group" aria-label={t('visits.storage.title')}>
      <ListRow
        icon={Snowflake}
        title={t('visits.storage.title')}
        trailing={
          <AppText variant="heading" color="accentText" style={styles.total}>
            {storage.totalCount}
          </AppText>
        }
      />
      <StoredEmbryoList
        embryos={storage.embryos}
        onSelect={({ visit }) =>
          navigation.navigate('VisitForm', {
            visitId: visit.id,
            cycleId: visit.cycleId,
          })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({ total: { flexShrink: 0 } });
