import type { ReactNode } from 'react';
import { BackupHint } from '../../widgets/backup/BackupHint';
import { QuickConditionCard } from '../../widgets/condition/QuickConditionCard';
import { MonthCostCard } from '../../widgets/costs/MonthCostCard';
import { NextDoseCountdown } from '../../widgets/doses/NextDoseCountdown';
import { TodayDoses } from '../../widgets/doses/TodayDoses';
import { HomeActions } from '../../widgets/home/HomeActions';
import { HomeHero } from '../../widgets/home/HomeHero';
import { HomeScrollView } from '../../widgets/home/HomeScrollView';
import { UnfinishedVisitNotice } from '../../widgets/visitForm/UnfinishedVisitNotice';

export const HomeScreen = (): ReactNode => (
  <HomeScrollView>
    <HomeHero>
      <NextDoseCountdown />
    </HomeHero>
    <HomeActions />
    <UnfinishedVisitNotice />
    <TodayDoses />
    <QuickConditionCard />
    <MonthCostCard />
    <BackupHint />
  </HomeScrollView>
);
