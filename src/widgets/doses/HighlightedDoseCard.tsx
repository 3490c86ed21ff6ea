import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import { useDose } from '../../features/doses/useDoses';
import { formatRelativeDate } from '../../features/localisation/formatRelativeDate';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryContent } from '../../shared/ui/QueryContent';
import { DoseControls } from './DoseControls';
import { DoseRow } from './DoseRow';

type HighlightedDoseCardProps = { doseId: string };

/** The dose of a tapped notification, which can belong to an earlier day. */
export const HighlightedDoseCard = ({
  doseId,
}: HighlightedDoseCardProps): ReactNode => {
  const formatter = useFormatter();
  const styles = useStyles();
  const today = useToday();
  const title = formatter.t('doses.fromReminder');
  return (
    <QueryContent query={useDose(doseId)}>
      {dose => (
        <Card unpadded role="group" aria-label={title} style={styles.card}>
          <View style={styles.header}>
            <Icon icon={BellRing} color="accentText" size={18} />
            <AppText
              role="heading"
              variant="label"
              weight="medium"
              color="accentText"
            >
              {joinParts(
                title,
                dose && formatRelativeDate(formatter, dose.date, today),
              )}
            </AppText>
          </View>
          {dose ? (
            <DoseRow dose={dose}>
              <DoseControls dose={dose} />
            </DoseRow>
          ) : (
            <ListRow title={formatter.t('doses.errors.notScheduled')} />
          )}
        </Card>
      )}
    </QueryContent>
  );
};

const useStyles = createStyleHook(colors => ({
  card: { borderWidth: 2, borderColor: colors.accent },
  header: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
