import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { formatLastBackup } from '../../features/backup/backupWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { Card, Divider } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { AppLockSwitch } from '../lock/AppLockSwitch';

export const PrivacySettingsCard = (): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { lastBackupAt } = useSettings();
  const navigation = useNavigation();
  return (
    <Card unpadded caption={t('settings.sections.privacy')}>
      <ListRow
        icon={Archive}
        title={t('backup.title')}
        description={formatLastBackup(formatter, lastBackupAt)}
        onPress={() => navigation.navigate('Backup')}
      />
      <Divider />
      <ListRow
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <Divider />
      <AppLockSwitch />
    </Card>
  );
};
