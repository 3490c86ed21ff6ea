import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { DatabaseVersionError } from '../../services/storage/prepareDatabase';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { CenteredScreen } from '../../shared/ui/screen/CenteredScreen';

type StartupErrorScreenProps = { error: Error; onRetry: () => void };

export const StartupErrorScreen = ({
  error,
  onRetry,
}: StartupErrorScreenProps): ReactNode => {
  const { t } = useFormatter();
  const cause = error instanceof DatabaseVersionError ? 'newer' : 'unreadable';
  return (
    <CenteredScreen>
      <EmptyState
        icon={Database}
        title={t(`common.startup.${cause}Title`)}
        message={t(`common.startup.${cause}Message`)}
      >
        <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </CenteredScreen>
  );
};
