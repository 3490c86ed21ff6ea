import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarUnit } from '../../domain/costs/period';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useChangeAnnouncement } from '../../shared/hooks/useAnnouncement';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';

type PeriodStepperProps = {
  unit: CalendarUnit | 'cycle';
  title: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: 'previous' | 'next') => void;
  onTitlePress?: () => void;
};

export const PeriodStepper = ({
  unit,
  title,
  hasPrevious = true,
  hasNext = true,
  onStep,
  onTitlePress,
}: PeriodStepperProps): ReactNode => {
  const { t } = useFormatter();
  useChangeAnnouncement(title);
  const titleText = <AppText align="center">{title}</AppText>;
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t(`costs.period.previous.${unit}`)}
        disabled={!hasPrevious}
        onPress={() => onStep('previous')}
      />
      {onTitlePress ? (
        <Touchable
          accessibilityHint={t('costs.period.choose')}
          onPress={onTitlePress}
          style={styles.title}
        >
          {titleText}
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        icon={ChevronRight}
        label={t(`costs.period.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep('next')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
