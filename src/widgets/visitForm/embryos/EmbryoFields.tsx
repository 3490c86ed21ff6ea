import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { isCultureResult } from '../../../domain/embryos/embryoChanges';
import { useEmbryoStorage } from '../../../features/embryos/embryoStorage';
import { joinParts } from '../../../features/localisation/formatter';
import { useFormatter } from '../../../features/localisation/useFormatter';
import {
  createPickedEmbryoValues,
  createTypedEmbryoValues,
  listPickableEmbryos,
} from '../../../features/visits/embryoValues';
import { usePrecedingRetrieval } from '../../../features/visits/useVisitQueries';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../../features/visits/VisitFormContext';
import type { EmbryoValues } from '../../../features/visits/visitFormValues';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../shared/ui/AppText';
import { CardSection, Divider } from '../../../shared/ui/Card';
import { SwitchField } from '../../../shared/ui/fields/SwitchField';
import { Icon } from '../../../shared/ui/Icon';
import { StoredEmbryoList } from '../../embryos/StoredEmbryoList';
import { AddItemButton, RemovableGroup } from '../formParts';
import { EmbryoRow } from './EmbryoRow';

type StoragePickerProps = { onPick: (values: EmbryoValues) => void };

const StoragePicker = ({ onPick }: StoragePickerProps): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const { form, stored } = useVisitForm();
  const [date, rows] = useWatch({
    control: form.control,
    name: ['date', 'embryos'],
  });
  const { data: storage } = useEmbryoStorage(stored?.visit.id);
  const embryos = listPickableEmbryos(storage?.embryos ?? [], rows, date);
  if (embryos.length === 0) return null;
  return (
    <View role="group" aria-label={t('visits.storage.pick')}>
      <CardSection>
        <AppText role="heading" variant="label" weight="medium">
          {t('visits.storage.pick')}
        </AppText>
      </CardSection>
      <StoredEmbryoList
        embryos={embryos}
        trailing={<Icon icon={Plus} color="accent" />}
        onSelect={({ entry }) =>
          onPick(createPickedEmbryoValues(createId(), entry))
        }
      />
    </View>
  );
};

/** A laboratory's report can arrive days after the retrieval, even in the next cycle. */
const EmbryoReportSwitch = (): ReactNode => {
  const { t, formatCycleTitle, formatDate } = useFormatter();
  const { form, setField } = useVisitForm();
  const [id, date, visitType, rows, isEmbryoReport] = useWatch({
    control: form.control,
    name: ['id', 'date', 'visitType', 'embryos', 'isEmbryoReport'],
  });
  const retrieval = usePrecedingRetrieval({ id, date, visitType });
  const canBeReport = visitType !== 'transfer' || rows.some(isCultureResult);
  if (retrieval === null || !canBeReport) return null;
  return (
    <>
      <Divider />
      <SwitchField
        label={t('visits.embryos.report')}
        description={joinParts(
          formatCycleTitle(retrieval.cycle),
          formatDate(retrieval.visit.date, 'dayMonthYear'),
        )}
        value={isEmbryoReport}
        onChange={value => setField('isEmbryoReport', value)}
      />
    </>
  );
};

export const EmbryoFields = (): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const { form } = useVisitForm();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'embryos',
  });
  const visitType = useWatch({ control: form.control, name: 'visitType' });
  const placement = useVisitPlacements().visit;
  const cycle = placement.error ? null : placement.cycle;
  return (
    <>
      <EmbryoReportSwitch />
      {fields.map(({ id }, index) => (
        <RemovableGroup
          key={id}
          title={t('visits.embryos.numbered', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <EmbryoRow index={index} />
        </RemovableGroup>
      ))}
      {visitType === 'transfer' && <StoragePicker onPick={append} />}
      <AddItemButton
        label={t('visits.embryos.add')}
        onPress={() =>
          append(createTypedEmbryoValues(createId(), form.getValues(), cycle))
        }
      />
    </>
  );
};
