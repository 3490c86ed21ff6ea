import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ForegroundColor } from '../theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  disabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Icon icon={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
