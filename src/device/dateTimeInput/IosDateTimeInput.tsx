import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../shared/dates/useDateFormat';
import type { Language } from '../../shared/language';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { useColors, useThemeName } from '../../shared/theme/theme';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { Touchable } from '../../shared/ui/Touchable';
import type { DateTimeInputProps } from '../../shared/ui/viewPlatform';
import { formatPickerValue, getPickerOptions } from './pickerValue';

/** Both locales use the 24-hour clock, as the app does. */
const PICKER_LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };

/** Calls `onChange` only on Done, because the picker also reports every value that it scrolls to. */
const PickerPanel = (props: DateTimeInputProps): ReactNode => {
  const { t } = useTranslation();
  const { language } = useDateFormat();
  const colors = useColors();
  const themeName = useThemeName();
  const options = getPickerOptions(props);
  const [selection, setSelection] = useState(options.value);
  return (
    <>
      <DateTimePicker
        {...options}
        value={selection}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={PICKER_LOCALES[language]}
        themeVariant={themeName}
        accentColor={colors.accentText}
        onValueChange={(_event, value) => setSelection(value)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onChange(formatPickerValue(props.mode, selection))}
        style={styles.doneButton}
      />
    </>
  );
};

export const IosDateTimeInput = (props: DateTimeInputProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);

  const confirmValue = (value: string): void => {
    setIsOpen(false);
    props.onChange(value);
  };

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>{props.children}</Touchable>
      <Sheet
        title={props.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        unpadded
      >
        <PickerPanel {...props} onChange={confirmValue} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  doneButton: { marginTop: 8, marginHorizontal: CARD_PADDING },
});
