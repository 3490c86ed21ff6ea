import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../features/visits/VisitFormContext';
import {
  NO_APPOINTMENT,
  type VisitFormValues,
} from '../../features/visits/visitFormValues';
import { shiftDate } from '../../shared/dates/localDate';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Card';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { CycleDateField } from './CycleDateField';
import { FieldInset, VisitTypeField } from './formParts';

const INITIAL_PICKER_TIME = '09:00';

export const AppointmentFields = (): ReactNode => {
  const { t } = useFormatter();
  const { requestConfirmation } = useDialog();
  const { form, stored } = useVisitForm();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'appointment',
  });
  const placement = useVisitPlacements().appointment;
  const { date, time, visitType } = field.value;

  const updateAppointment = (
    changes: Partial<VisitFormValues['appointment']>,
  ): void => field.onChange({ ...field.value, ...changes });

  const clearAppointment = async (): Promise<void> => {
    const isConfirmed =
      !stored?.appointment ||
      (await requestConfirmation({
        title: t('visits.appointment.removeTitle'),
        message: t('visits.appointment.removeMessage'),
        confirmLabel: t('visits.remove'),
        destructive: true,
      }));
    if (isConfirmed) updateAppointment(NO_APPOINTMENT);
  };

  return (
    <>
      <CycleDateField
        label={t('visits.appointment.date')}
        value={date}
        initialValue={shiftDate(form.getValues('date'), 1)}
        placement={placement}
        error={fieldState.error?.message}
        onChange={value => updateAppointment({ date: value, cycleFix: null })}
        onClear={clearAppointment}
        onFix={cycleFix => updateAppointment({ cycleFix })}
      />
      {date !== null && (
        <>
          <Divider />
          <DateTimeField
            mode="time"
            label={t('visits.appointment.time')}
            value={time}
            initialValue={INITIAL_PICKER_TIME}
            onChange={value => updateAppointment({ time: value })}
            onClear={() => updateAppointment({ time: null })}
          />
          <Divider />
          <VisitTypeField
            label={t('visits.appointment.type')}
            value={visitType}
            onChange={value => updateAppointment({ visitType: value })}
          />
          <FieldInset style={styles.hint}>
            <AppText variant="caption" color="muted">
              {t('visits.appointment.hint')}
            </AppText>
          </FieldInset>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({ hint: { paddingBottom: 12 } });
