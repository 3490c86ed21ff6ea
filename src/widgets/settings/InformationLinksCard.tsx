import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card, Divider } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

export const InformationLinksCard = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card unpadded>
      <ListRow
        icon={ShieldCheck}
        title={t('settings.dataStatement.title')}
        description={t('settings.dataStatement.summary')}
        onPress={() => navigation.navigate('DataStatement')}
      />
      <Divider />
      <ListRow
        icon={FileText}
        title={t('settings.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Divider />
      <ListRow
        icon={Info}
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
};
