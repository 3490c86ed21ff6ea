import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cycle } from '../../domain/records/cycle';
import type { CycleStatus } from '../../features/home/homeSummary';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { SpacedRow } from '../../shared/ui/layout';
import { Touchable } from '../../shared/ui/Touchable';
import { HeroButton } from './HeroButton';

type CycleLinkProps = { cycle: Cycle; children: ReactNode };

const CycleLink = ({ cycle, children }: CycleLinkProps): ReactNode => {
  const { formatCycleTitle } = useFormatter();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CycleDetail', { cycleId: cycle.id })}
      style={styles.link}
    >
      <View style={styles.title}>
        <AppText variant="label" color="onGradient">
          {formatCycleTitle(cycle)}
        </AppText>
        <Icon icon={ChevronRight} color="onGradient" size={16} />
      </View>
      {children}
    </Touchable>
  );
};

type CycleHeadlineProps = { status: CycleStatus };

export const CycleHeadline = ({ status }: CycleHeadlineProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();

  if (status.kind === 'current') {
    const { cycle, cycleDay, daysSinceTransfer } = status;
    return (
      <CycleLink cycle={cycle}>
        <AppText variant="display" color="onGradient">
          {t('vocabulary.cycleDay', { day: cycleDay })}
        </AppText>
        {daysSinceTransfer !== null && (
          <AppText variant="label" weight="medium" color="onGradient">
            {daysSinceTransfer === 0
              ? t('home.transferDay')
              : t('home.daysSinceTransfer', { count: daysSinceTransfer })}
          </AppText>
        )}
      </CycleLink>
    );
  }

  if (status.kind === 'upcoming') {
    const { startDate } = status.cycle;
    return (
      <CycleLink cycle={status.cycle}>
        <AppText variant="title" color="onGradient">
          {t('home.cycleStarts', {
            day: formatDate(startDate, 'day'),
            month: formatDate(startDate, 'month'),
          })}
        </AppText>
      </CycleLink>
    );
  }

  return (
    <SpacedRow style={styles.withoutCycle}>
      <AppText variant="title" color="onGradient">
        {status.kind === 'noCycle'
          ? t('home.noCycle')
          : t('home.betweenCycles')}
      </AppText>
      <HeroButton
        icon={Plus}
        label={t('home.startCycle')}
        onPress={() => navigation.navigate('CycleForm')}
      />
    </SpacedRow>
  );
};

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  withoutCycle: { width: '100%', paddingVertical: 12, rowGap: 8 },
});
