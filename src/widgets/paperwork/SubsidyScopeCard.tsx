import { useState, type ReactNode } from 'react';
import { getCycleRange } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  SUBSIDY_BASES,
  type SubsidyScope,
} from '../../features/paperwork/subsidySheet';
import { toggleItem } from '../../shared/toggleItem';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { DateRangeFields } from '../costs/DateRangeFields';

type SubsidyScopeCardProps = {
  scope: SubsidyScope;
  /** Newest first. */
  cycles: readonly Cycle[];
  onChange: (scope: SubsidyScope) => void;
};

const CycleChooser = ({
  scope,
  cycles,
  onChange,
}: SubsidyScopeCardProps): ReactNode => {
  const { t, formatCycleTitle, formatDateRange } = useFormatter();
  const today = useToday();
  const { cycleIds } = scope;
  const [isOpen, setIsOpen] = useState(cycleIds.length === 0);
  const selectedTitles = cycles
    .filter(({ id }) => cycleIds.includes(id))
    .map(formatCycleTitle)
    .reverse();

  return (
    <>
      <ListRow
        label={t('paperwork.subsidy.basis.cycles')}
        title={selectedTitles.join('\n') || t('paperwork.subsidy.chooseCycles')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('paperwork.subsidy.chooseCycles')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {cycles.map(cycle => (
          <CheckboxField
            key={cycle.id}
            label={formatCycleTitle(cycle)}
            description={formatDateRange(getCycleRange(cycle, today))}
            value={cycleIds.includes(cycle.id)}
            onChange={() =>
              onChange({ ...scope, cycleIds: toggleItem(cycleIds, cycle.id) })
            }
          />
        ))}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
};

export const SubsidyScopeCard = (props: SubsidyScopeCardProps): ReactNode => {
  const { t } = useFormatter();
  const { scope, cycles, onChange } = props;
  return (
    <>
      {cycles.length > 0 && (
        <SegmentedControl
          label={t('paperwork.subsidy.basis.label')}
          options={SUBSIDY_BASES.map(value => ({
            value,
            label: t(`paperwork.subsidy.basis.${value}`),
          }))}
          value={scope.basis}
          onChange={basis => onChange({ ...scope, basis })}
        />
      )}
      <Card unpadded>
        {scope.basis === 'cycles' ? (
          <CycleChooser {...props} />
        ) : (
          <DateRangeFields
            range={scope.range}
            onChange={range => onChange({ ...scope, range })}
          />
        )}
      </Card>
    </>
  );
};
