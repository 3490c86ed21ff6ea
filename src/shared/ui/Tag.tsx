import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type TagProps = { label: string; icon?: LucideIcon; neutral?: boolean };

/** A read-only pill. */
export const Tag = ({ label, icon, neutral }: TagProps): ReactNode => {
  const styles = useStyles();
  const color = neutral ? 'ink' : 'accentText';
  return (
    <View style={[styles.tag, neutral && styles.neutral]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.accentTint,
  },
  neutral: { backgroundColor: colors.well },
}));
