import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { BackupContents } from '../../domain/backup/backupContents';
import { formatRestoreError } from '../../features/backup/backupWording';
import { useProgress } from '../../features/backup/useProgress';
import { useFormatter } from '../../features/localisation/useFormatter';
import { openBackupFile } from '../../services/backup/backupFile';
import type { Bytes } from '../../services/backup/backupHeader';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { TextField } from '../../shared/ui/fields/TextField';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { PassphraseCard } from './PassphraseCard';
import { ProgressPanel } from './ProgressPanel';

type RestorePassphraseStepProps = {
  file: Bytes;
  onOpened: (backup: BackupContents) => void;
  onChangeFile: () => void;
};

export const RestorePassphraseStep = ({
  file,
  onOpened,
  onChangeFile,
}: RestorePassphraseStepProps): ReactNode => {
  const { t } = useFormatter();
  const { loadCryptography } = useServices();
  const { fraction, runTask } = useProgress();
  const passphrase = useRef('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const openFile = async (): Promise<void> => {
    if (passphrase.current === '')
      return setErrorMessage(t('backup.restore.passphraseMessage'));
    Keyboard.dismiss();
    await runTask(async onProgress => {
      const backup = await openBackupFile(file, {
        cryptography: loadCryptography(),
        passphrase: passphrase.current,
        onProgress,
      });
      onOpened(backup);
    }).catch((error: unknown) => setErrorMessage(formatRestoreError(t, error)));
  };

  return (
    <>
      {fraction !== null && (
        <ProgressPanel
          label={t('backup.restore.opening')}
          fraction={fraction}
        />
      )}
      <FormContent
        submitLabel={t('backup.restore.open')}
        submitDisabled={errorMessage !== undefined || fraction !== null}
        submitError={errorMessage}
        onSubmit={openFile}
      >
        <EmptyState
          icon={KeyRound}
          title={t('backup.restore.passphraseTitle')}
          message={t('backup.restore.passphraseMessage')}
        />
        <PassphraseCard>
          {inputProps => (
            <TextField
              {...inputProps}
              label={t('backup.passphrase')}
              returnKeyType="go"
              onChangeText={text => {
                passphrase.current = text;
                setErrorMessage(undefined);
              }}
              onSubmitEditing={openFile}
            />
          )}
        </PassphraseCard>
        <Button
          variant="link"
          label={t('backup.restore.chooseAnotherFile')}
          disabled={fraction !== null}
          onPress={onChangeFile}
        />
      </FormContent>
    </>
  );
};
