import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormState, type FieldPath } from 'react-hook-form';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { VISIT_TYPES, type VisitType } from '../../domain/records/visit';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useVisitForm } from '../../features/visits/VisitFormContext';
import type { VisitFormValues } from '../../features/visits/visitFormValues';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Divider } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { IconButton } from '../../shared/ui/IconButton';
import type { ChoiceProps } from '../../shared/ui/option';

/** Insets text fields, which bring their own vertical spacing, within an unpadded card. */
export const FieldInset = ({ style, ...props }: ViewProps): ReactNode => (
  <View {...props} style={[styles.inset, style]} />
);

type FieldChipsProps = {
  name: FieldPath<VisitFormValues>;
  children: ReactNode;
};

/** Shifts chips into the space that the text field above reserves for its error, while that space is unused. */
export const FieldChips = ({ name, children }: FieldChipsProps): ReactNode => {
  const { form } = useVisitForm();
  const { invalid } = form.getFieldState(
    name,
    useFormState({ control: form.control, name }),
  );
  return <View style={!invalid && styles.raised}>{children}</View>;
};

type RemovableGroupProps = {
  title: string;
  onRemove: () => void;
  children: ReactNode;
};

/** One item of a list of embryos, prescriptions or costs. */
export const RemovableGroup = ({
  title,
  onRemove,
  children,
}: RemovableGroupProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <View role="group" aria-label={title}>
      <Divider />
      <View style={styles.header}>
        <AppText role="heading" variant="label" weight="medium">
          {title}
        </AppText>
        <IconButton
          icon={X}
          label={t('common.removeItem', { item: title })}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
};

type AddItemButtonProps = { label: string; onPress: () => void };

export const AddItemButton = (props: AddItemButtonProps): ReactNode => (
  <FieldInset style={styles.start}>
    <Button {...props} variant="link" icon={Plus} />
  </FieldInset>
);

export const VisitTypeField = (
  props: Omit<ChoiceProps<VisitType>, 'options'>,
): ReactNode => {
  const { t } = useFormatter();
  return (
    <SelectField
      {...props}
      options={VISIT_TYPES.map(value => ({
        value,
        label: t(`vocabulary.visitType.${value}`),
      }))}
    />
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_PADDING },
  raised: { top: -12 },
  start: { alignItems: 'flex-start' },
  header: {
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
