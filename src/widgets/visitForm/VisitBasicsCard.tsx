import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useAppointmentOnDate } from '../../features/visits/useVisitQueries';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../features/visits/VisitFormContext';
import type { LocalDate } from '../../shared/dates/localDate';
import { Button } from '../../shared/ui/Button';
import { Card, Divider } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ChipRow } from '../../shared/ui/layout';
import { Notice } from '../../shared/ui/Notice';
import { Tag } from '../../shared/ui/Tag';
import { CycleDateField } from './CycleDateField';
import { FieldChips, FieldInset, VisitTypeField } from './formParts';

type ExistingAppointmentNoticeProps = { date: LocalDate };

/** Prevents a second visit from being recorded beside the appointment that was booked for it. */
const ExistingAppointmentNotice = ({
  date,
}: ExistingAppointmentNoticeProps): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const appointment = useAppointmentOnDate(date);
  return (
    appointment && (
      <Notice
        icon={CalendarClock}
        message={t('visits.appointment.exists')}
        style={styles.notice}
      >
        <Button
          variant="link"
          label={t('visits.appointment.open')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('VisitForm', { visitId: appointment.id }),
            )
          }
        />
      </Notice>
    )
  );
};

const DateFields = (): ReactNode => {
  const { t } = useFormatter();
  const { form, setField, stored, initialValues } = useVisitForm();
  const { field: date, fieldState } = useController({
    control: form.control,
    name: 'date',
  });
  const time = useWatch({ control: form.control, name: 'time' });
  const placement = useVisitPlacements().visit;
  const isPlanned = date.value > useToday();
  return (
    <>
      <CycleDateField
        label={t('visits.date')}
        value={date.value}
        placement={placement}
        error={fieldState.error?.message}
        onChange={value => {
          setField('cycleFix', null);
          date.onChange(value);
        }}
        onFix={fixType => setField('cycleFix', fixType)}
      />
      {stored === null && <ExistingAppointmentNotice date={date.value} />}
      {(isPlanned || (time ?? initialValues.time) !== null) && (
        <>
          <Divider />
          <DateTimeField
            mode="time"
            label={t('visits.time')}
            value={time}
            accessory={isPlanned && <Tag neutral label={t('visits.planned')} />}
            onChange={value => setField('time', value)}
            onClear={() => setField('time', null)}
          />
        </>
      )}
    </>
  );
};

const ClinicField = (): ReactNode => {
  const { t } = useFormatter();
  const { form, setField, recentClinics } = useVisitForm();
  const clinic = useWatch({ control: form.control, name: 'clinic' });
  const otherClinics = recentClinics.filter(name => name !== clinic.trim());
  return (
    <FieldInset style={styles.clinic}>
      <FormTextField
        form={form}
        name="clinic"
        label={t('visits.clinic')}
        autoCapitalize="words"
      />
      {otherClinics.length > 0 && (
        <FieldChips name="clinic">
          <ChipRow role="group" aria-label={t('visits.recentClinics')}>
            {otherClinics.map(name => (
              <Chip
                key={name}
                label={name}
                onPress={() => setField('clinic', name)}
              />
            ))}
          </ChipRow>
        </FieldChips>
      )}
    </FieldInset>
  );
};

export const VisitBasicsCard = (): ReactNode => {
  const { t } = useFormatter();
  const { form, setField } = useVisitForm();
  const visitType = useWatch({ control: form.control, name: 'visitType' });
  return (
    <Card unpadded>
      <DateFields />
      <Divider />
      <VisitTypeField
        label={t('visits.visitType')}
        value={visitType}
        onChange={value => setField('visitType', value)}
      />
      <Divider />
      <ClinicField />
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginBottom: 12, paddingBottom: 4 },
  clinic: { paddingTop: 10 },
});
