import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { NameSuggestion } from '../../../domain/medications/nameSuggestions';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { createScheduleDraft } from '../../../features/medications/scheduleDraft';
import { useRunningDuplicate } from '../../../features/medications/useMedications';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { isBlankPrescription } from '../../../features/visits/visitFormValues';
import { CardSection } from '../../../shared/ui/Card';
import { FormTextField } from '../../../shared/ui/fields/FormTextField';
import { SwitchField } from '../../../shared/ui/fields/SwitchField';
import { Column, Columns } from '../../../shared/ui/layout';
import { Notice } from '../../../shared/ui/Notice';
import { NameSuggestions } from '../../medications/NameSuggestions';
import { RouteField } from '../../medications/RouteField';
import { ScheduleEditor } from '../../medications/ScheduleEditor';
import { UnitField } from '../../medications/UnitField';
import { FieldChips, FieldInset } from '../formParts';
import { LinkedMedicationNotice } from './LinkedMedicationNotice';

type DuplicateWarningProps = { name: string };

/** Scheduling a refill of a running medication would double its reminders. */
const DuplicateWarning = ({ name }: DuplicateWarningProps): ReactNode => {
  const { t } = useFormatter();
  const duplicate = useRunningDuplicate(name);
  return (
    duplicate && (
      <CardSection>
        <Notice
          variant="caution"
          message={t('visits.prescriptions.duplicate', {
            name: duplicate.name,
          })}
        />
      </CardSection>
    )
  );
};

type PrescriptionRowProps = { index: number };

export const PrescriptionRow = ({ index }: PrescriptionRowProps): ReactNode => {
  const { t } = useFormatter();
  const { form, setField } = useVisitForm();
  const { control } = form;
  const path = `prescriptions.${index}` as const;
  const row = useWatch({ control, name: path });
  const unit = useController({ control, name: `${path}.unit` });
  const schedule = useController({
    control,
    name: `${path}.schedule`,
    rules: { deps: [`${path}.dose`] },
  });
  const isBlank = row !== undefined && isBlankPrescription(row);

  useEffect(() => {
    // A blank row is valid, so clearing its last field must also clear the name's error.
    if (isBlank) form.trigger(`${path}.name`);
  }, [form, isBlank, path]);

  // A removed row is notified before it unmounts.
  if (row === undefined) return null;

  const fillRouteAndUnit = (suggestion: NameSuggestion): void => {
    setField(`${path}.route`, suggestion.route);
    unit.field.onChange(suggestion.unit);
  };

  return (
    <>
      <FieldInset>
        <FormTextField
          form={form}
          name={`${path}.name`}
          label={t('visits.prescriptions.name')}
          autoCorrect={false}
        />
        <FieldChips name={`${path}.name`}>
          <NameSuggestions
            text={row.name}
            onPick={suggestion => {
              setField(`${path}.name`, suggestion.name);
              fillRouteAndUnit(suggestion);
            }}
            onExactMatch={suggestion => {
              if (row.dose === '') fillRouteAndUnit(suggestion);
            }}
          />
        </FieldChips>
        <FormTextField
          form={form}
          name={`${path}.dose`}
          label={t('visits.prescriptions.dose')}
          inputMode="decimal"
        />
      </FieldInset>
      <Columns style={styles.pickers}>
        <Column>
          <UnitField
            value={row.unit}
            error={unit.fieldState.error?.message}
            onChange={unit.field.onChange}
          />
        </Column>
        <Column>
          <RouteField
            value={row.route}
            onChange={route => setField(`${path}.route`, route)}
          />
        </Column>
      </Columns>
      {row.medicationId === null ? (
        <SwitchField
          label={t('visits.prescriptions.schedule')}
          description={t('visits.prescriptions.scheduleHint')}
          value={row.schedule !== null}
          onChange={isOn =>
            schedule.field.onChange(
              isOn ? createScheduleDraft(form.getValues('date')) : null,
            )
          }
        />
      ) : (
        <CardSection>
          <LinkedMedicationNotice row={row} />
        </CardSection>
      )}
      {row.schedule && (
        <>
          <DuplicateWarning name={row.name} />
          <ScheduleEditor
            value={row.schedule}
            onChange={schedule.field.onChange}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({ pickers: { gap: 0 } });
