import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

export const DoseHistoryButton = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const buttonProps = {
    icon: History,
    label: t('doses.history.title'),
    onPress: () => navigation.navigate('DoseHistory'),
  };
  return useStackedLayout() ? (
    <IconButton {...buttonProps} color="accentText" />
  ) : (
    <Button {...buttonProps} variant="link" style={styles.link} />
  );
};

const styles = StyleSheet.create({ link: { marginRight: 12 } });
