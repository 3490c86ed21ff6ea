import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Hero } from '../../shared/ui/Hero';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { BackupHint } from '../../widgets/backup/BackupHint';
import { MonthCostCard } from '../../widgets/costs/MonthCostCard';
import { NextDoseCountdown } from '../../widgets/doses/NextDoseCountdown';
import { TodayDoses } from '../../widgets/doses/TodayDoses';
import { HomeActions } from '../../widgets/home/HomeActions';
import { UnfinishedVisitNotice } from '../../widgets/visitForm/UnfinishedVisitNotice';

export const HomeScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <ScrollContent>
      <Hero>
        <AppText role="heading" variant="title" color="onGradient">
          {t('common.appName')}
        </AppText>
        <NextDoseCountdown />
      </Hero>
      <HomeActions />
      <UnfinishedVisitNotice />
      <TodayDoses />
      <MonthCostCard />
      <BackupHint />
    </ScrollContent>
  );
};
