import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import { useHomeSummary } from '../../features/home/homeSummary';
import { useFormatter } from '../../features/localisation/useFormatter';
import { TEXT_VARIANTS } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Hero } from '../../shared/ui/Hero';
import { IconButton } from '../../shared/ui/IconButton';
import { SpacedRow } from '../../shared/ui/layout';
import { CycleHeadline } from './CycleHeadline';
import { HeroButton } from './HeroButton';
import { NextVisitLink } from './NextVisitLink';

type HomeHeroProps = { children: ReactNode };

export const HomeHero = ({ children }: HomeHeroProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { data: summary, isError, refetch } = useHomeSummary(today);
  return (
    <Hero>
      <View style={styles.header}>
        <SpacedRow style={styles.titles}>
          <AppText role="heading" variant="title" color="onGradient">
            {t('common.appName')}
          </AppText>
          <AppText variant="label" color="onGradient">
            {formatDate(today, 'weekdayDayMonth')}
          </AppText>
        </SpacedRow>
        <IconButton
          icon={Search}
          color="onGradient"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      </View>
      <SpacedRow style={styles.summary}>
        {summary && <CycleHeadline status={summary.cycleStatus} />}
        {summary?.nextVisit && (
          <NextVisitLink visit={summary.nextVisit} today={today} />
        )}
        {!summary && isError && (
          <>
            <AppText color="onGradient">{t('common.loadFailed')}</AppText>
            <HeroButton
              icon={RotateCw}
              label={t('common.retry')}
              onPress={refetch}
            />
          </>
        )}
      </SpacedRow>
      {children}
    </Hero>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginRight: -8,
  },
  titles: { flex: 1 },
  summary: {
    // Reserved while loading, so that the buttons below do not move.
    minHeight:
      TEXT_VARIANTS.label.lineHeight + TEXT_VARIANTS.display.lineHeight,
    alignItems: 'flex-end',
    rowGap: 4,
  },
});
