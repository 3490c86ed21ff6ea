import { useState, type ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import {
  createSubsidyScope,
  useSubsidySheet,
} from '../../features/paperwork/subsidySheet';
import { buildSubsidyText } from '../../features/paperwork/subsidyWording';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { SubsidyScopeCard } from '../../widgets/paperwork/SubsidyScopeCard';
import { SubsidySummary } from '../../widgets/paperwork/SubsidySummary';
import { ShareTextButton } from '../../widgets/sharing/ShareTextButton';

export const SubsidySheetScreen = ({
  route,
}: RouteProps<'SubsidySheet'>): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const [scope, setScope] = useState(() =>
    createSubsidyScope(route.params.period, today),
  );
  const query = useSubsidySheet(scope);
  return (
    <Screen
      title={t('paperwork.subsidy.title')}
      headerActions={
        query.data && (
          <ShareTextButton
            label={t('common.share')}
            buildText={() => buildSubsidyText(formatter, query.data.sheet)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ sheet, cycles }) => (
          <ScrollContent>
            <SubsidyScopeCard
              scope={scope}
              cycles={cycles}
              onChange={setScope}
            />
            <SubsidySummary sheet={sheet} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};
