import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../dates/useDateFormat';
import { IconButton } from '../IconButton';
import { ListRow, RowChevron } from '../ListRow';
import { useViewPlatform, type DateTimeInputProps } from '../viewPlatform';
import { FieldError } from './FieldError';

type DateTimeFieldProps = Omit<DateTimeInputProps, 'children'> & {
  /** Replaces the chevron with a button that removes the value. */
  onClear?: () => void;
  accessory?: ReactNode;
  error?: string;
};

/** A row that opens the platform's date or time picker. */
export const DateTimeField = ({
  onClear,
  accessory,
  error,
  ...inputProps
}: DateTimeFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { DateTimeInput } = useViewPlatform();
  const { mode, label, value } = inputProps;
  const valueText =
    value !== null && mode === 'date'
      ? formatDate(value, 'full')
      : (value ?? t('common.notSet'));
  const isClearable = onClear !== undefined && value !== null;
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateTimeInput {...inputProps}>
            <ListRow
              label={label}
              title={valueText}
              titleColor={value === null ? 'muted' : 'ink'}
              accessory={accessory}
              trailing={!isClearable && <RowChevron />}
            />
          </DateTimeInput>
        </View>
        {isClearable && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('common.removeItem', { item: label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {error !== undefined && <FieldError error={error} belowRow />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
  clearButton: { paddingRight: 8 },
});
