import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../features/localisation/formatter';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useLastFare } from '../../../features/visits/useVisitQueries';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import {
  createCostLineValues,
  type CostLineValues,
} from '../../../features/visits/visitFormValues';
import { useServices } from '../../../services/ServicesContext';
import { formatNumber } from '../../../shared/numbers/formatNumber';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/layout';
import { FieldInset, RemovableGroup } from '../formParts';
import { CostLineFields } from './CostLineFields';

type CostPresetChipsProps = {
  onAdd: (preset: Partial<CostLineValues>) => void;
};

const CostPresetChips = ({ onAdd }: CostPresetChipsProps): ReactNode => {
  const { t, formatMoney } = useFormatter();
  const { control } = useVisitForm().form;
  const lastFare = useLastFare(useWatch({ control, name: 'clinic' }).trim());
  const hasFare = useWatch({
    control,
    name: 'costLines',
    compute: lines => lines.some(({ category }) => category === 'transport'),
  });
  const offeredFare = hasFare ? null : lastFare;

  const presets: (Partial<CostLineValues> & { label: string })[] = [
    { label: t('visits.cost.pharmacy'), category: 'medication' },
    {
      label: t('visits.cost.fare'),
      category: 'transport',
      ...(offeredFare && {
        label: t('visits.cost.lastFare', {
          amount: formatMoney(offeredFare.amount),
        }),
        amount: formatNumber(offeredFare.amount),
        payee: offeredFare.payee,
      }),
    },
    {
      label: t('vocabulary.coverage.advanced'),
      category: 'treatment',
      coverage: 'advanced',
    },
    { label: t('visits.cost.other'), category: 'other' },
  ];

  return (
    <FieldInset style={styles.presets}>
      <ChipRow role="group" aria-label={t('visits.cost.addLine')}>
        {presets.map(({ label, ...preset }) => (
          <Chip
            key={preset.category}
            icon={Plus}
            label={label}
            onPress={() => onAdd(preset)}
          />
        ))}
      </ChipRow>
    </FieldInset>
  );
};

/** The clinic's bill, followed by any further lines. */
export const CostFields = (): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const { form } = useVisitForm();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'costLines',
  });
  const [focusIndex, setFocusIndex] = useState<number | null>(null);

  const addLine = (preset: Partial<CostLineValues>): void => {
    setFocusIndex(preset.amount === undefined ? fields.length : null);
    append(
      createCostLineValues({
        ...preset,
        id: createId(),
        payer: form.getValues('costLines.0.payer'),
      }),
    );
  };

  return (
    <>
      {fields.map(({ id, coverage }, index) =>
        index === 0 ? (
          <CostLineFields key={id} index={index} />
        ) : (
          <RemovableGroup
            key={id}
            title={joinParts(
              t('visits.cost.numbered', { number: index + 1 }),
              coverage && t(`vocabulary.coverage.${coverage}`),
            )}
            onRemove={() => remove(index)}
          >
            <CostLineFields index={index} autoFocus={index === focusIndex} />
          </RemovableGroup>
        ),
      )}
      <CostPresetChips onAdd={addLine} />
    </>
  );
};

const styles = StyleSheet.create({ presets: { paddingBottom: 6 } });
