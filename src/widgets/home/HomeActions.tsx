import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { Column, Columns } from '../../shared/ui/layout';

export const HomeActions = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Columns style={styles.row}>
      <Column>
        <Button
          variant="primary"
          icon={Plus}
          label={t('home.addVisit')}
          onPress={() => navigation.navigate('VisitForm')}
        />
      </Column>
      <Column>
        <Button
          icon={Plus}
          label={t('home.addCost')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      </Column>
    </Columns>
  );
};

const styles = StyleSheet.create({ row: { paddingHorizontal: 12 } });
