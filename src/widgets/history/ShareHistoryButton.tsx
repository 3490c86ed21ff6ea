import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import { buildHistoryShareText } from '../../features/history/historyWording';
import type { TreatmentHistory } from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { IconButton } from '../../shared/ui/IconButton';
import { ShareSheet } from '../sharing/ShareSheet';

type ShareHistoryButtonProps = { history: TreatmentHistory };

export const ShareHistoryButton = ({
  history,
}: ShareHistoryButtonProps): ReactNode => {
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={formatter.t('history.share')}
        onPress={() => setIsOpen(true)}
      />
      <ShareSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasDetails={history.summaries.some(
          summary =>
            summary.peakE2Readings.length > 0 || summary.latestLining !== null,
        )}
        buildText={includeDetails =>
          buildHistoryShareText(formatter, history, { today, includeDetails })
        }
      />
    </>
  );
};
