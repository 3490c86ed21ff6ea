import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { BackupForm } from '../../widgets/backup/BackupForm';

export const BackupScreen = ({
  navigation,
}: RouteProps<'Backup'>): ReactNode => {
  const { t } = useFormatter();
  const [isSaved, setIsSaved] = useState(false);
  useAnnouncement(isSaved ? t('backup.savedTitle') : undefined);
  return (
    <Screen title={t('backup.title')}>
      {isSaved ? (
        <FormContent
          submitLabel={t('common.done')}
          onSubmit={navigation.goBack}
        >
          <Card>
            <EmptyState
              icon={CircleCheck}
              title={t('backup.savedTitle')}
              message={t('backup.savedMessage')}
            />
          </Card>
        </FormContent>
      ) : (
        <BackupForm onSaved={() => setIsSaved(true)} />
      )}
    </Screen>
  );
};
