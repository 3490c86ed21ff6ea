import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MIN_PASSPHRASE_LENGTH } from '../../domain/backup/passphrase';
import { exportBackup } from '../../features/backup/exportBackup';
import { useNewPassphraseForm } from '../../features/backup/useNewPassphraseForm';
import { useProgress } from '../../features/backup/useProgress';
import { useDataAccess } from '../../features/data/DataContext';
import { useFormatter } from '../../features/localisation/useFormatter';
import { BackupError } from '../../services/backup/backupError';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Notice } from '../../shared/ui/Notice';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { PassphraseCard } from './PassphraseCard';
import { ProgressPanel } from './ProgressPanel';

type BackupFormProps = { onSaved: () => void };

export const BackupForm = ({ onSaved }: BackupFormProps): ReactNode => {
  const { t } = useFormatter();
  const services = useServices();
  const { actionQueue } = useDataAccess();
  const { fraction, runTask } = useProgress();
  const [submitError, setSubmitError] = useState<string>();
  const form = useNewPassphraseForm();

  const submitForm = form.handleSubmit(({ passphrase }) =>
    runTask(async onProgress => {
      Keyboard.dismiss();
      setSubmitError(undefined);
      try {
        const status = await exportBackup({
          services,
          actionQueue,
          passphrase,
          onProgress,
        });
        if (status === 'saved') onSaved();
      } catch (error) {
        setSubmitError(
          error instanceof BackupError
            ? t('backup.checkFailed')
            : t('backup.failed'),
        );
      }
    }),
  );
  const hasError = Object.keys(form.formState.errors).length > 0;

  return (
    <>
      {fraction !== null && (
        <ProgressPanel label={t('backup.working')} fraction={fraction} />
      )}
      <FormContent
        submitLabel={t('backup.submit')}
        submitDisabled={hasError || fraction !== null}
        submitError={submitError}
        onSubmit={submitForm}
      >
        <Card unpadded>
          <EmptyState
            icon={Archive}
            title={t('backup.introTitle')}
            message={t('backup.introMessage')}
          />
        </Card>
        <PassphraseCard>
          {inputProps => (
            <>
              <FormTextField
                {...inputProps}
                form={form}
                name="passphrase"
                label={t('backup.passphrase')}
                hint={t('backup.passphraseHint', {
                  min: MIN_PASSPHRASE_LENGTH,
                })}
              />
              <FormTextField
                {...inputProps}
                form={form}
                name="confirmation"
                label={t('backup.confirmation')}
              />
            </>
          )}
        </PassphraseCard>
        <Notice
          variant="caution"
          icon={KeyRound}
          title={t('backup.warningTitle')}
          message={t('backup.warningMessage')}
        />
      </FormContent>
    </>
  );
};
