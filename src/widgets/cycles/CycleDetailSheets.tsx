import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import {
  buildCycleShareText,
  hasCycleDetails,
} from '../../features/cycles/cycleShareText';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { ShareSheet } from '../sharing/ShareSheet';
import { DeleteCycleForm } from './DeleteCycleForm';
import { EndCycleForm } from './EndCycleForm';
import { NextCycleSheet } from './NextCycleSheet';

export type CycleSheetName = 'share' | 'next' | 'end' | 'delete';

type CycleDetailSheetsProps = {
  detail: CycleDetail;
  openSheet: CycleSheetName | null;
  onClose: () => void;
  onNextCycleStarted: (cycleId: string) => void;
};

export const CycleDetailSheets = ({
  detail,
  openSheet,
  onClose,
  onNextCycleStarted,
}: CycleDetailSheetsProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const navigation = useNavigation();
  const { cycle } = detail;

  return (
    <>
      <ShareSheet
        isOpen={openSheet === 'share'}
        onClose={onClose}
        hasDetails={hasCycleDetails(detail)}
        buildText={includeDetails =>
          buildCycleShareText(formatter, detail, { today, includeDetails })
        }
      />
      <NextCycleSheet
        isOpen={openSheet === 'next'}
        onClose={onClose}
        openCycle={cycle}
        onStarted={cycleId => {
          onClose();
          onNextCycleStarted(cycleId);
        }}
      />
      <Sheet
        title={t('cycles.end.title')}
        isOpen={openSheet === 'end'}
        onClose={onClose}
        unpadded
      >
        <EndCycleForm
          detail={detail}
          onEnded={onClose}
          onOpenVisit={visit => {
            onClose();
            navigation.navigate('VisitForm', {
              visitId: visit.id,
              cycleId: cycle.id,
            });
          }}
        />
      </Sheet>
      <Sheet
        title={t('cycles.delete.question')}
        isOpen={openSheet === 'delete'}
        onClose={onClose}
        unpadded
      >
        <DeleteCycleForm detail={detail} onCancel={onClose} />
      </Sheet>
    </>
  );
};
