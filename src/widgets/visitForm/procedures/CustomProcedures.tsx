import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shortTextSchema } from '../../../domain/records/fields';
import { useAction } from '../../../features/data/useAction';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useSettings } from '../../../features/settings/useSettings';
import {
  addTypedProcedure,
  removeCustomProcedure,
} from '../../../features/visits/customProcedures';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { Button } from '../../../shared/ui/Button';
import { FormTextField } from '../../../shared/ui/fields/FormTextField';
import { IconButton } from '../../../shared/ui/IconButton';
import { useDialog } from '../../../shared/ui/overlays/useDialog';
import { useStackedLayout } from '../../../shared/ui/viewPlatform';

export const CustomProcedureField = (): ReactNode => {
  const { t, formatProcedure } = useFormatter();
  const { customProcedures } = useSettings();
  const { form, setField } = useVisitForm();
  const text = useWatch({ control: form.control, name: 'typedProcedure' });
  const isStacked = useStackedLayout();
  const canAdd = text.trim() !== '' && shortTextSchema.safeParse(text).success;

  const addProcedure = (): void => {
    if (!canAdd) return;
    setField(
      'procedures',
      addTypedProcedure(form.getValues('procedures'), text, {
        formatProcedure,
        customProcedures,
      }),
    );
    setField('typedProcedure', '');
  };

  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.field}>
        <FormTextField
          form={form}
          name="typedProcedure"
          label={t('visits.procedures.custom')}
          enterKeyHint="done"
          onSubmitEditing={addProcedure}
        />
      </View>
      <Button
        label={t('visits.procedures.add')}
        disabled={!canAdd}
        onPress={addProcedure}
        style={isStacked ? styles.stackedButton : styles.button}
      />
    </View>
  );
};

type RemoveProcedureButtonProps = { procedure: string };

export const RemoveProcedureButton = ({
  procedure,
}: RemoveProcedureButtonProps): ReactNode => {
  const { t } = useFormatter();
  const { requestConfirmation } = useDialog();
  const runRemove = useAction(removeCustomProcedure);

  const removeProcedure = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('visits.procedures.removeTitle', { procedure }),
      message: t('visits.procedures.removeMessage'),
      confirmLabel: t('visits.remove'),
      destructive: true,
    });
    if (isConfirmed) await runRemove(procedure);
  };

  return (
    <IconButton
      icon={X}
      label={t('common.removeItem', { item: procedure })}
      onPress={removeProcedure}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
  button: { marginTop: 4 },
  stackedButton: { marginBottom: 12 },
});
