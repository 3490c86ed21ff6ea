import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Cycle } from '../../domain/records/cycle';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { FloatingAddButton } from '../../shared/ui/FloatingAddButton';
import { NextCycleSheet } from './NextCycleSheet';

type NewCycleButtonProps = { latestCycle: Cycle | undefined };

/** Only one cycle may be open, so while one is, the button offers to end it and start the next. */
export const NewCycleButton = ({
  latestCycle,
}: NewCycleButtonProps): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openCycle = latestCycle?.endDate === null ? latestCycle : null;

  const closeSheet = (): void => setIsSheetOpen(false);
  const openForm = (): void => {
    closeSheet();
    navigation.navigate('CycleForm');
  };

  return (
    <>
      <FloatingAddButton
        label={t('cycles.new')}
        onPress={openCycle ? () => setIsSheetOpen(true) : openForm}
      />
      {openCycle && (
        <NextCycleSheet
          isOpen={isSheetOpen}
          onClose={closeSheet}
          openCycle={openCycle}
          onStarted={closeSheet}
          footer={
            <Button
              variant="link"
              label={t('cycles.next.addPast')}
              onPress={openForm}
            />
          }
        />
      )}
    </>
  );
};
