import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { canComeFromStorage } from '../../../domain/embryos/embryoStorage';
import { EMBRYO_STATUSES } from '../../../domain/records/visit';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { CheckboxField } from '../../../shared/ui/fields/CheckboxField';
import { FormTextField } from '../../../shared/ui/fields/FormTextField';
import { Column, Columns, WrapRow } from '../../../shared/ui/layout';
import { Tag } from '../../../shared/ui/Tag';
import { FieldInset } from '../formParts';

type EmbryoRowProps = { index: number };

export const EmbryoRow = ({ index }: EmbryoRowProps): ReactNode => {
  const { t } = useFormatter();
  const { form, setField } = useVisitForm();
  const path = `embryos.${index}` as const;
  const row = useWatch({ control: form.control, name: path });
  // A removed row is notified before it unmounts.
  if (row === undefined) return null;
  const isPicked = row.sourceEntryId !== null;
  const statuses = isPicked
    ? EMBRYO_STATUSES.filter(canComeFromStorage)
    : EMBRYO_STATUSES;

  return (
    <FieldInset style={styles.row}>
      <Columns>
        <Column>
          <FormTextField
            form={form}
            name={`${path}.dayStage`}
            label={t('visits.embryos.stage')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column>
          <FormTextField
            form={form}
            name={`${path}.grade`}
            label={t('visits.embryos.grade')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        {!isPicked && (
          <Column>
            <FormTextField
              form={form}
              name={`${path}.count`}
              label={t('visits.embryos.count')}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
        )}
      </Columns>
      <ChoiceChips
        label={t('visits.embryos.status')}
        options={statuses.map(value => ({
          value,
          label: t(`vocabulary.embryoStatus.${value}`),
        }))}
        value={row.status}
        onChange={status => setField(`${path}.status`, status)}
      />
      {isPicked && (
        <WrapRow style={styles.source}>
          <Tag
            icon={Snowflake}
            label={t('visits.embryos.picked', { number: row.count })}
          />
        </WrapRow>
      )}
      {!isPicked && canComeFromStorage(row.status) && (
        <CheckboxField
          label={t('visits.embryos.fromStorage')}
          value={row.fromStorage}
          onChange={fromStorage => setField(`${path}.fromStorage`, fromStorage)}
        />
      )}
    </FieldInset>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  source: { paddingTop: 6 },
});
