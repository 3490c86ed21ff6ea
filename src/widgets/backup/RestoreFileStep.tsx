import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { formatRestoreError } from '../../features/backup/backupWording';
import { pickBackupFile } from '../../features/backup/pickBackupFile';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { Bytes } from '../../services/backup/backupHeader';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FormContent } from '../../shared/ui/screen/FormContent';

type RestoreFileStepProps = { onPicked: (file: Bytes) => void };

export const RestoreFileStep = ({
  onPicked,
}: RestoreFileStepProps): ReactNode => {
  const { t } = useFormatter();
  const { files } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const chooseFile = async (): Promise<void> => {
    setErrorMessage(undefined);
    setIsPicking(true);
    try {
      const file = await pickBackupFile(files);
      if (file !== null) onPicked(file);
    } catch (error) {
      setErrorMessage(formatRestoreError(t, error));
    }
    setIsPicking(false);
  };

  return (
    <FormContent
      submitLabel={t('backup.restore.chooseFile')}
      submitDisabled={isPicking}
      submitError={errorMessage}
      onSubmit={chooseFile}
    >
      <Card>
        <EmptyState
          icon={ArchiveRestore}
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      </Card>
    </FormContent>
  );
};
