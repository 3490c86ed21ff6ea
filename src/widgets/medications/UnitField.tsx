import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { STANDARD_UNITS } from '../../domain/records/medication';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CardSection } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { TextField } from '../../shared/ui/fields/TextField';

const CUSTOM_OPTION = 'custom';

type UnitFieldProps = {
  /** A STANDARD_UNITS key or the user's own text. */
  value: string;
  onChange: (unit: string) => void;
  error?: string;
};

/** A row for an unpadded card, followed by a text field when the unit is not a standard one. */
export const UnitField = ({
  value,
  onChange,
  error,
}: UnitFieldProps): ReactNode => {
  const { t, formatUnit } = useFormatter();
  // Keeps the text field mounted while "mg/mL" passes through the standard unit "mg".
  const [typedUnit, setTypedUnit] = useState<string | null>(null);
  const isCustom =
    value === typedUnit || !STANDARD_UNITS.some(unit => unit === value);
  return (
    <View>
      <SelectField<string>
        label={t('medications.form.unit')}
        options={[
          ...STANDARD_UNITS.map(unit => ({
            value: unit,
            label: formatUnit(unit),
          })),
          { value: CUSTOM_OPTION, label: t('medications.form.otherUnit') },
        ]}
        value={isCustom ? CUSTOM_OPTION : value}
        onChange={option => {
          setTypedUnit(null);
          onChange(option === CUSTOM_OPTION ? '' : option);
        }}
      />
      {isCustom && (
        <CardSection>
          <TextField
            label={t('medications.form.customUnit')}
            autoCapitalize="none"
            autoCorrect={false}
            defaultValue={value}
            error={error}
            onChangeText={text => {
              setTypedUnit(text);
              onChange(text);
            }}
          />
        </CardSection>
      )}
    </View>
  );
};
