import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  CycleFix,
  CycleFixType,
  Placement,
} from '../../domain/visits/placement';
import { formatCycleName } from '../../features/cycles/cycleWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  formatCycleAndDay,
  formatPlacementError,
} from '../../features/visits/visitWording';
import type { LocalDate } from '../../shared/dates/localDate';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { WrapRow } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';
import { FieldInset } from './formParts';

type CycleDateFieldProps = {
  label: string;
  value: LocalDate | null;
  /** Where the picker opens while `value` is null. */
  initialValue?: LocalDate;
  placement: Placement | null;
  /** A validation code, which takes precedence over the placement's error. */
  error?: string;
  onChange: (date: LocalDate) => void;
  onClear?: () => void;
  onFix: (fixType: CycleFixType) => void;
};

/** A date with its cycle and DAY, or with the reason that it has none and the ways to fix that. */
export const CycleDateField = ({
  placement,
  error,
  onFix,
  ...fieldProps
}: CycleDateFieldProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { value } = fieldProps;
  const validPlacement = placement?.error === null ? placement : null;
  const placementError = error === undefined ? placement?.error : null;
  const formatFix = ({ type, cycle }: CycleFix): string =>
    t(`visits.placement.fix.${type}`, { cycle: formatCycleName(t, cycle) });

  return (
    <View>
      <DateTimeField
        {...fieldProps}
        mode="date"
        accessory={
          validPlacement &&
          value !== null && (
            <Tag label={formatCycleAndDay(t, validPlacement.cycle, value)} />
          )
        }
        error={
          placementError
            ? formatPlacementError(formatter, placementError)
            : error
        }
      />
      {placementError && placementError.fixes.length > 0 && (
        <FieldInset style={styles.footer}>
          <WrapRow>
            {placementError.fixes.map(fix => (
              <Button
                key={fix.type}
                label={formatFix(fix)}
                onPress={() => onFix(fix.type)}
                style={styles.fixButton}
              />
            ))}
          </WrapRow>
        </FieldInset>
      )}
      {validPlacement?.appliedFix && (
        <FieldInset style={styles.footer}>
          <AppText variant="caption" color="muted">
            {t(`visits.placement.applied.${validPlacement.appliedFix}`, {
              cycle: formatCycleName(t, validPlacement.cycle),
            })}
          </AppText>
        </FieldInset>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingBottom: 12 },
  fixButton: { flexGrow: 1 },
});
