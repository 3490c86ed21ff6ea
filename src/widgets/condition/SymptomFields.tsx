import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { listSymptomOptions } from '../../domain/condition/symptoms';
import { removeCustomSymptom } from '../../features/condition/conditionActions';
import {
  includeTypedSymptom,
  type ConditionForm,
} from '../../features/condition/conditionForm';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { toggleItem } from '../../shared/toggleItem';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ChipRow } from '../../shared/ui/layout';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { SymptomChips } from './SymptomChips';

type SymptomFieldsProps = { form: ConditionForm };

const TypedSymptomField = ({ form }: SymptomFieldsProps): ReactNode => {
  const { t } = useFormatter();
  const { customSymptoms } = useSettings();
  const typedSymptom = useWatch({
    control: form.control,
    name: 'typedSymptom',
  });

  const addSymptom = async (): Promise<void> => {
    if (!(await form.trigger('typedSymptom'))) return;
    const symptoms = includeTypedSymptom(t, form.getValues(), customSymptoms);
    form.setValue('symptoms', symptoms, { shouldDirty: true });
    form.setValue('typedSymptom', '', { shouldDirty: true });
  };

  return (
    <CardSection>
      <FormTextField
        form={form}
        name="typedSymptom"
        label={t('condition.ownSymptom')}
        placeholder={t('condition.ownSymptomExample')}
        returnKeyType="done"
        onSubmitEditing={addSymptom}
      />
      {typedSymptom.trim() !== '' && (
        <Button
          icon={Plus}
          label={t('condition.addSymptom')}
          onPress={addSymptom}
        />
      )}
    </CardSection>
  );
};

const CustomSymptomList = (): ReactNode => {
  const { t } = useFormatter();
  const { customSymptoms } = useSettings();
  const { requestConfirmation } = useDialog();
  const runRemoveSymptom = useAction(removeCustomSymptom);

  const confirmRemoval = async (symptom: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('condition.removeSymptomTitle', { symptom }),
      message: t('condition.removeSymptomMessage'),
      confirmLabel: t('condition.removeSymptomConfirm'),
      destructive: true,
    });
    if (isConfirmed) await runRemoveSymptom(symptom);
  };

  if (customSymptoms.length === 0) return null;
  return (
    <>
      <Divider />
      <CollapsibleSection title={t('condition.editOwnSymptoms')}>
        <CardSection>
          <ChipRow>
            {customSymptoms.map(symptom => (
              <Chip
                key={symptom}
                icon={X}
                label={symptom}
                accessibilityLabel={t('common.removeItem', { item: symptom })}
                onPress={() => confirmRemoval(symptom)}
              />
            ))}
          </ChipRow>
        </CardSection>
      </CollapsibleSection>
    </>
  );
};

export const SymptomFields = memo(({ form }: SymptomFieldsProps): ReactNode => {
  const { t } = useFormatter();
  const { customSymptoms } = useSettings();
  const { field } = useController({ control: form.control, name: 'symptoms' });
  return (
    <Card unpadded>
      <CardSection>
        <AppText role="heading" weight="medium">
          {t('condition.symptoms')}
        </AppText>
        <SymptomChips
          options={listSymptomOptions(customSymptoms)}
          selectedSymptoms={field.value}
          onToggle={symptom =>
            field.onChange(toggleItem(form.getValues('symptoms'), symptom))
          }
        />
      </CardSection>
      <TypedSymptomField form={form} />
      <CustomSymptomList />
    </Card>
  );
});
