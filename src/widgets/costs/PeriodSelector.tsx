import { useState, type ReactNode } from 'react';
import { getAdjacentDate, type CostPeriod } from '../../domain/costs/period';
import { useToday } from '../../features/clock/useClock';
import { formatPeriodTitle } from '../../features/costs/costWording';
import type { ResolvedPeriod } from '../../features/costs/resolvePeriod';
import { useCostSelection } from '../../features/costs/useCostSelection';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { DateRangeFields } from './DateRangeFields';
import { PeriodList } from './PeriodList';
import { PeriodStepper } from './PeriodStepper';

type PeriodSelectorProps = { resolved: ResolvedPeriod };

export const PeriodSelector = ({
  resolved: { period, previousCycleId, nextCycleId },
}: PeriodSelectorProps): ReactNode => {
  const formatter = useFormatter();
  const today = useToday();
  const { selection, updateSelection } = useCostSelection();
  const [isListOpen, setIsListOpen] = useState(false);

  if (period.kind === 'range')
    return (
      <DateRangeFields
        range={selection.customRange ?? period.range}
        onChange={customRange => updateSelection({ customRange })}
      />
    );

  const unit = period.kind;
  const stepPeriod = (direction: 'previous' | 'next'): void =>
    updateSelection(
      unit === 'cycle'
        ? { cycleId: direction === 'previous' ? previousCycleId : nextCycleId }
        : {
            anchorDate: getAdjacentDate(
              unit,
              selection.anchorDate ?? today,
              direction,
            ),
          },
    );
  const selectPeriod = (selected: CostPeriod): void => {
    setIsListOpen(false);
    updateSelection(
      selected.kind === 'cycle'
        ? { cycleId: selected.cycle.id }
        : { anchorDate: selected.range.from },
    );
  };

  return (
    <>
      <PeriodStepper
        unit={unit}
        title={formatPeriodTitle(formatter, period)}
        hasPrevious={unit !== 'cycle' || previousCycleId !== undefined}
        hasNext={unit !== 'cycle' || nextCycleId !== undefined}
        onStep={stepPeriod}
        onTitlePress={() => setIsListOpen(true)}
      />
      <Sheet
        unpadded
        title={formatter.t('costs.period.choose')}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
      >
        <PeriodList unit={unit} onSelect={selectPeriod} />
      </Sheet>
    </>
  );
};
