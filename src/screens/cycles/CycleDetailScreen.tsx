import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { useCycleDetail } from '../../features/cycles/cycleDetail';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { IconButton } from '../../shared/ui/IconButton';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { CycleDetailContent } from '../../widgets/cycles/CycleDetailContent';
import {
  CycleDetailSheets,
  type CycleSheetName,
} from '../../widgets/cycles/CycleDetailSheets';

export const CycleDetailScreen = ({
  route,
  navigation,
}: RouteProps<'CycleDetail'>): ReactNode => {
  const { t, formatCycleTitle } = useFormatter();
  const { cycleId } = route.params;
  const query = useCycleDetail(cycleId);
  const [openSheet, setOpenSheet] = useState<CycleSheetName | null>(null);

  const isDeleted = query.data === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const headerActions = query.data && (
    <>
      <IconButton
        icon={Share}
        label={t('cycles.share.title')}
        onPress={() => setOpenSheet('share')}
      />
      <IconButton
        icon={Pencil}
        label={t('cycles.edit')}
        onPress={() => navigation.navigate('CycleForm', { cycleId })}
      />
    </>
  );

  return (
    <Screen
      title={
        query.data
          ? formatCycleTitle(query.data.cycle)
          : t('cycles.detailTitle')
      }
      headerActions={headerActions}
    >
      <QueryContent query={query}>
        {detail =>
          detail && (
            <>
              <CycleDetailContent detail={detail} onOpenSheet={setOpenSheet} />
              <CycleDetailSheets
                detail={detail}
                openSheet={openSheet}
                onClose={() => setOpenSheet(null)}
                onNextCycleStarted={nextCycleId =>
                  navigation.setParams({ cycleId: nextCycleId })
                }
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
};
