import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useIsBackupDue } from '../../features/backup/backupQueries';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { savePreferences } from '../../features/settings/preferences';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

export const BackupHint = (): ReactNode => {
  const { t } = useFormatter();
  const { clock } = useServices();
  const navigation = useNavigation();
  const runSavePreferences = useAction(savePreferences);
  if (!useIsBackupDue()) return null;

  const dismissHint = (): void => {
    runSavePreferences({ backupHintDismissedAt: clock.getNow().toISOString() });
  };

  return (
    <Notice icon={Archive} message={t('backup.hint.message')}>
      <Button
        variant="link"
        label={t('backup.title')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Button
        variant="link"
        label={t('backup.hint.dismiss')}
        onPress={dismissHint}
      />
    </Notice>
  );
};
