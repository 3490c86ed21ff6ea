import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Button } from '../Button';
import { ListRow, RowChevron } from '../ListRow';
import type { ChoiceProps } from '../option';
import { Sheet } from '../overlays/Sheet';

/** A row that opens the platform's picker. `value` must match an option, or the picker shows the first. */
export const SelectField = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? value;
  // The picker is an inline wheel on iOS. On Android it opens its own dialog, so it overlays the row.
  const isInlinePicker = Platform.OS === 'ios';

  const picker = (
    <Picker
      // TalkBack reads the label instead of the selected item.
      accessibilityLabel={
        Platform.OS === 'android' ? `${label}, ${selectedLabel}` : label
      }
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={!isInlinePicker && styles.overlay}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );

  return (
    <View>
      {isInlinePicker ? (
        <>
          <ListRow
            label={label}
            title={selectedLabel}
            onPress={() => setIsSheetOpen(true)}
          />
          <Sheet
            title={label}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          >
            {picker}
            <Button
              label={t('common.done')}
              onPress={() => setIsSheetOpen(false)}
            />
          </Sheet>
        </>
      ) : (
        <View>
          <View aria-hidden>
            <ListRow
              label={label}
              title={selectedLabel}
              trailing={<RowChevron />}
            />
          </View>
          {picker}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.001 },
  wheelItem: { color: colors.ink, fontFamily: FONT_FAMILIES.regular },
}));
