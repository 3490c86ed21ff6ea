import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../features/toasts/useShowToast';
import { Touchable } from '../../shared/ui/Touchable';
import type { DateTimeInputProps } from '../../shared/ui/viewPlatform';
import { formatPickerValue, getPickerOptions } from './pickerValue';

export const AndroidDateTimeInput = (props: DateTimeInputProps): ReactNode => {
  const { t } = useTranslation();
  const showToast = useShowToast();

  const openDialog = (): void => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, value) =>
        props.onChange(formatPickerValue(props.mode, value)),
      onError: () =>
        showToast({ message: t('common.loadFailed'), isError: true }),
    });
  };

  return <Touchable onPress={openDialog}>{props.children}</Touchable>;
};
