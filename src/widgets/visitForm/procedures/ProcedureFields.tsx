import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STANDARD_PROCEDURES } from '../../../domain/records/visit';
import { USUAL_PROCEDURES } from '../../../domain/visits/visitTypeDefaults';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useSettings } from '../../../features/settings/useSettings';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { toggleItem } from '../../../shared/toggleItem';
import { Button } from '../../../shared/ui/Button';
import { CheckboxField } from '../../../shared/ui/fields/CheckboxField';
import { useStackedLayout } from '../../../shared/ui/viewPlatform';
import { FieldInset } from '../formParts';
import {
  CustomProcedureField,
  RemoveProcedureButton,
} from './CustomProcedures';

export const ProcedureFields = (): ReactNode => {
  const { t, formatProcedure } = useFormatter();
  const { customProcedures } = useSettings();
  const { form, setField, initialValues } = useVisitForm();
  const [visitType, selectedProcedures] = useWatch({
    control: form.control,
    name: ['visitType', 'procedures'],
  });
  const [isExpanded, setIsExpanded] = useState(
    form.getValues('typedProcedure') !== '',
  );
  const cellStyle = [styles.cell, useStackedLayout() && styles.fullWidthCell];

  const visibleProcedures = new Set([
    ...USUAL_PROCEDURES[visitType],
    ...initialValues.procedures,
    ...(isExpanded ? [...STANDARD_PROCEDURES, ...customProcedures] : []),
    ...selectedProcedures,
  ]);

  return (
    <FieldInset>
      <View
        role="group"
        aria-label={t('visits.procedures.title')}
        style={styles.grid}
      >
        {[...visibleProcedures].map(procedure => (
          <View key={procedure} style={cellStyle}>
            <CheckboxField
              label={formatProcedure(procedure)}
              value={selectedProcedures.includes(procedure)}
              onChange={() =>
                setField(
                  'procedures',
                  toggleItem(selectedProcedures, procedure),
                )
              }
              style={styles.checkbox}
            />
            {isExpanded && customProcedures.includes(procedure) && (
              <RemoveProcedureButton procedure={procedure} />
            )}
          </View>
        ))}
        {!isExpanded && (
          <View style={cellStyle}>
            <Button
              variant="link"
              icon={ChevronDown}
              label={t('visits.procedures.more')}
              onPress={() => setIsExpanded(true)}
              style={styles.moreButton}
            />
          </View>
        )}
      </View>
      {isExpanded && <CustomProcedureField />}
    </FieldInset>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 6 },
  cell: {
    width: '50%',
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fullWidthCell: { width: '100%' },
  checkbox: { flex: 1 },
  moreButton: { paddingLeft: 2, gap: 12 },
});
