import { useState, type ReactNode } from 'react';
import type { BackupContents } from '../../domain/backup/backupContents';
import { useRowCounts } from '../../features/backup/backupQueries';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { Bytes } from '../../services/backup/backupHeader';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { RestoreFileStep } from '../../widgets/backup/RestoreFileStep';
import { RestorePassphraseStep } from '../../widgets/backup/RestorePassphraseStep';
import { RestoreReviewStep } from '../../widgets/backup/RestoreReviewStep';

type RestoreStep =
  | { name: 'file' }
  | { name: 'passphrase'; file: Bytes }
  | { name: 'review'; backup: BackupContents };

export const RestoreScreen = (): ReactNode => {
  const { t } = useFormatter();
  const rowCountsQuery = useRowCounts();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  return (
    <Screen title={t('backup.restore.title')}>
      {step.name === 'file' && (
        <RestoreFileStep
          onPicked={file => setStep({ name: 'passphrase', file })}
        />
      )}
      {step.name === 'passphrase' && (
        <RestorePassphraseStep
          file={step.file}
          onOpened={backup => setStep({ name: 'review', backup })}
          onChangeFile={() => setStep({ name: 'file' })}
        />
      )}
      {step.name === 'review' && (
        <QueryContent query={rowCountsQuery}>
          {rowCounts => (
            <RestoreReviewStep backup={step.backup} currentCounts={rowCounts} />
          )}
        </QueryContent>
      )}
    </Screen>
  );
};
