import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Visit } from '../../domain/records/visit';
import { formatRelativeDate } from '../../features/localisation/formatRelativeDate';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

type NextVisitLinkProps = { visit: Visit; today: LocalDate };

/** Opens the planned visit's form. On the visit's day it is drawn as a button. */
export const NextVisitLink = ({
  visit,
  today,
}: NextVisitLinkProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const styles = useStyles();
  const isToday = visit.date === today;
  const dayName = formatRelativeDate(formatter, visit.date, today);
  return (
    <Touchable
      onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
      style={[styles.link, isToday && styles.button]}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="onGradient">
          {isToday ? t('home.recordVisit') : t('home.nextVisit')}
        </AppText>
        <AppText weight="medium" color="onGradient">
          {visit.time === null ? dayName : `${dayName} ${visit.time}`}
        </AppText>
      </View>
      {isToday && <Icon icon={PenLine} color="onGradient" size={20} />}
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  link: {
    maxWidth: '100%',
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  button: {
    paddingHorizontal: 14,
    borderRadius: RADII.tile,
    backgroundColor: colors.heroCard,
  },
  text: { flexShrink: 1 },
}));
