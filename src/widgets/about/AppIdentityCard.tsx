import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import logo from './logo.png';

export const AppIdentityCard = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText variant="title">{t('common.appName')}</AppText>
      <AppText variant="label" color="muted">
        {t('about.version', { version })}
      </AppText>
      <AppText variant="label" align="center" style={styles.nameOrigin}>
        {t('about.nameOrigin')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28, gap: 0 },
  logo: { width: 96, height: 96, marginBottom: 12 },
  nameOrigin: { marginTop: 16 },
});
