import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../features/localisation/formatter';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { AppText } from '../../../shared/ui/AppText';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/layout';
import { FieldInset } from '../formParts';

/** Fills the type and procedures of a visit that has not been recorded yet. */
export const RepeatLastVisit = (): ReactNode => {
  const { t, formatDate } = useFormatter();
  const { form, setField, stored, lastVisit } = useVisitForm();
  const [visitType, procedures] = useWatch({
    control: form.control,
    name: ['visitType', 'procedures'],
  });
  if (lastVisit === null || (stored && !stored.visit.isAppointment))
    return null;
  // The chip must not overwrite a type that was booked or selected.
  const isTypeChosen =
    stored !== null || visitType !== form.formState.defaultValues?.visitType;
  if (isTypeChosen && visitType !== lastVisit.visitType) return null;

  const isSame =
    visitType === lastVisit.visitType &&
    procedures.join() === lastVisit.procedures.join();
  return (
    <FieldInset>
      <ChipRow style={styles.row}>
        <Chip
          icon={isSame ? Check : Repeat}
          label={t('visits.sameAsLast')}
          onPress={() => {
            setField('visitType', lastVisit.visitType);
            setField('procedures', lastVisit.procedures);
          }}
        />
        <AppText variant="caption" color="muted">
          {joinParts(
            formatDate(lastVisit.date, 'dayMonth'),
            t(`vocabulary.visitType.${lastVisit.visitType}`),
          )}
        </AppText>
      </ChipRow>
    </FieldInset>
  );
};

const styles = StyleSheet.create({ row: { columnGap: 10 } });
