import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_PADDING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The button for the next step. */
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} color="accentText" size={28} />
      </View>
      <AppText weight="medium" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="label" color="muted" align="center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: { padding: CARD_PADDING, alignItems: 'center', gap: 10 },
  badge: { padding: 16, borderRadius: 30, backgroundColor: colors.accentTint },
}));
