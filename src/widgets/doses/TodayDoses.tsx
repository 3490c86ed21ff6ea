import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { CurrentDoseCards } from './CurrentDoseCards';
import { NoDosesCard } from './NoDosesCard';

export const TodayDoses = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const addButton = (
    <Button
      variant="link"
      label={t('medications.addFromEmpty')}
      onPress={() => navigation.navigate('MedicationForm')}
    />
  );
  return (
    <CurrentDoseCards
      compact
      emptyContent={<NoDosesCard accessory={addButton} />}
    />
  );
};
