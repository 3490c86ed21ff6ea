import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { CenteredScreen } from '../../shared/ui/screen/CenteredScreen';

type RenderErrorScreenProps = { onRecover: () => void };

export const RenderErrorScreen = ({
  onRecover,
}: RenderErrorScreenProps): ReactNode => {
  const { t } = useFormatter();
  const title = t('settings.renderError.title');
  useAnnouncement(title);
  return (
    <CenteredScreen>
      <EmptyState
        icon={CircleAlert}
        title={title}
        message={t('common.recordsUnchanged')}
      >
        <Button
          variant="primary"
          label={t('settings.renderError.recover')}
          onPress={onRecover}
        />
      </EmptyState>
    </CenteredScreen>
  );
};
