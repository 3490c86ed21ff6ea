import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { createStyleHook } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingAddButtonProps = { label: string; onPress: () => void };

export const FloatingAddButton = ({
  label,
  onPress,
}: FloatingAddButtonProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={Plus} color="onAccentText" size={28} />
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
