import { useState, type ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import { useConditionMonth } from '../../features/condition/conditionQueries';
import { useFormatter } from '../../features/localisation/useFormatter';
import { getCalendarMonthRange } from '../../shared/dates/localDate';
import { Card } from '../../shared/ui/Card';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { ConditionCalendar } from '../../widgets/condition/ConditionCalendar';
import { ConditionNotes } from '../../widgets/condition/ConditionNotes';
import { MonthHeader } from '../../widgets/condition/MonthHeader';
import { TemperatureCard } from '../../widgets/condition/TemperatureCard';

export const ConditionHistoryScreen = (): ReactNode => {
  const { t } = useFormatter();
  const [month, setMonth] = useState(getCalendarMonthRange(useToday()));
  const query = useConditionMonth(month);
  return (
    <Screen title={t('condition.historyTitle')}>
      <QueryContent query={query}>
        {({ days, temperatures }) => (
          <ScrollContent>
            <Card unpadded>
              <MonthHeader month={month} onChange={setMonth} />
              <ConditionCalendar days={days} />
            </Card>
            {temperatures.map(({ cycle, readings }) => (
              <TemperatureCard
                key={cycle.id}
                cycle={cycle}
                readings={readings}
              />
            ))}
            <ConditionNotes days={days} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};
