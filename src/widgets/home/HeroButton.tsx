import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

type HeroButtonProps = { label: string; icon: LucideIcon; onPress: () => void };

/** An outlined pill for use on the hero's gradient. */
export const HeroButton = ({
  label,
  icon,
  onPress,
}: HeroButtonProps): ReactNode => (
  <Touchable onPress={() => onPress()} style={useStyles().button}>
    <Icon icon={icon} color="onGradient" size={18} />
    <AppText weight="medium" color="onGradient">
      {label}
    </AppText>
  </Touchable>
);

const useStyles = createStyleHook(colors => ({
  button: {
    maxWidth: '100%',
    paddingHorizontal: 18,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.onGradient,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: colors.heroCard,
  },
}));
