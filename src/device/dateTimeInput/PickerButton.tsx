import type { ReactNode } from 'react';
import { Touchable } from '../../shared/ui/Touchable';
import type { DateTimeInputProps } from '../../shared/ui/viewPlatform';

type PickerButtonProps = DateTimeInputProps & { onPress: () => void };

export const PickerButton = ({
  label,
  valueText,
  onPress,
  children,
}: PickerButtonProps): ReactNode => (
  <Touchable aria-label={label} aria-valuetext={valueText} onPress={onPress}>
    {children}
  </Touchable>
);
