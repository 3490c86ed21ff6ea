import type { ReactNode } from 'react';
import {
  isBeforeNoon,
  selectCurrentDoses,
} from '../../domain/doses/currentDoses';
import type { Dose } from '../../domain/doses/doses';
import { useClockValue, useToday } from '../../features/clock/useClock';
import { useRecentDoses } from '../../features/doses/useDoses';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card } from '../../shared/ui/Card';
import { QueryContent } from '../../shared/ui/QueryContent';
import { DoseControls } from './DoseControls';
import { DoseRow } from './DoseRow';

type CurrentDoseCardsProps = {
  /** Shows a badge and one button in each row. */
  compact?: boolean;
  /** A dose that the screen shows elsewhere. */
  excludedDoseId?: string;
  /** Shown when no dose is due today. */
  emptyContent: ReactNode;
};

/** Today's doses, preceded until noon by last night's. */
export const CurrentDoseCards = ({
  compact,
  excludedDoseId,
  emptyContent,
}: CurrentDoseCardsProps): ReactNode => {
  const { t } = useFormatter();
  const todayDate = useToday();
  const isMorning = useClockValue(isBeforeNoon);

  const renderCard = (caption: string, doses: Dose[]): ReactNode => {
    const visibleDoses = doses.filter(({ id }) => id !== excludedDoseId);
    return (
      visibleDoses.length > 0 && (
        <Card unpadded caption={caption}>
          {visibleDoses.map(dose => (
            <DoseRow key={dose.id} dose={dose} hasBadge={compact}>
              <DoseControls dose={dose} compact={compact} />
            </DoseRow>
          ))}
        </Card>
      )
    );
  };

  return (
    <QueryContent query={useRecentDoses()}>
      {doses => {
        const { lastNight, today } = selectCurrentDoses(
          doses,
          todayDate,
          isMorning,
        );
        const progress = t('doses.progress', {
          takenCount: today.filter(({ status }) => status === 'taken').length,
          doseCount: today.length,
        });
        return (
          <>
            {renderCard(t('doses.lastNight'), lastNight)}
            {today.length === 0
              ? emptyContent
              : renderCard(joinParts(t('doses.today'), progress), today)}
          </>
        );
      }}
    </QueryContent>
  );
};
