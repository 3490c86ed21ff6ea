import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  info: { icon: Info, foreground: 'accentText', background: 'accentTint' },
  done: { icon: CircleCheck, foreground: 'done', background: 'doneTint' },
  caution: {
    icon: CircleAlert,
    foreground: 'caution',
    background: 'cautionTint',
  },
  error: { icon: CircleAlert, foreground: 'danger', background: 'dangerTint' },
} as const;

type NoticeProps = {
  /** An `error` notice is announced to screen readers. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Link buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export const Notice = ({
  variant = 'info',
  icon = VARIANTS[variant].icon,
  title,
  message,
  children,
  style,
}: NoticeProps): ReactNode => {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  useAnnouncement(variant === 'error' ? message : undefined);
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} size={22} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText weight="medium" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText
          role={variant === 'error' ? 'alert' : undefined}
          variant="label"
        >
          {message}
        </AppText>
        {children !== undefined && (
          <View style={styles.actions}>{children}</View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 10,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
});
