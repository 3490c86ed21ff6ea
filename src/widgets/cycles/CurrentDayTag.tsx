import type { ReactNode } from 'react';
import { getCycleDay, isDateInCycle } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { Tag } from '../../shared/ui/Tag';

type CurrentDayTagProps = { cycle: Cycle; today: LocalDate };

/** Renders nothing unless `cycle` contains `today`. */
export const CurrentDayTag = ({
  cycle,
  today,
}: CurrentDayTagProps): ReactNode => {
  const { t } = useFormatter();
  return (
    isDateInCycle(cycle, today) && (
      <Tag
        label={t('vocabulary.cycleDay', { day: getCycleDay(cycle, today) })}
      />
    )
  );
};
