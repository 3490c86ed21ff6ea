import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Dose } from '../../domain/doses/doses';
import { useToday } from '../../features/clock/useClock';
import { useDoseHistory } from '../../features/doses/useDoses';
import { formatRelativeDate } from '../../features/localisation/formatRelativeDate';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  CARD_GAP,
  CARD_PADDING,
  LIST_DRAW_DISTANCE,
  RADII,
} from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSegment } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { WrapRow } from '../../shared/ui/layout';
import { RowChevron } from '../../shared/ui/ListRow';
import { FormSheet } from '../../shared/ui/overlays/FormSheet';
import { useItemSheet } from '../../shared/ui/overlays/useItemSheet';
import { QueryContent } from '../../shared/ui/QueryContent';
import { useBottomInset } from '../../shared/ui/screen/useBottomInset';
import { CorrectDoseForm } from './CorrectDoseForm';
import { DoseRow } from './DoseRow';
import { DoseStatusLabel } from './DoseStatusLabel';

const FIRST_PAGE_SIZE = 30;

type HistoryRowProps = {
  dose: Dose;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onPress: (dose: Dose) => void;
};

const HistoryRow = ({
  dose,
  isFirstOfDay,
  isLastOfDay,
  onPress,
}: HistoryRowProps): ReactNode => {
  const formatter = useFormatter();
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={isLastOfDay && styles.dayGap}>
      {isFirstOfDay && (
        <View style={styles.dateCaption}>
          <AppText role="heading" variant="label" align="center">
            {formatRelativeDate(formatter, dose.date, today)}
          </AppText>
        </View>
      )}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <DoseRow dose={dose} onPress={() => onPress(dose)}>
          <WrapRow>
            <DoseStatusLabel dose={dose} />
            <RowChevron />
          </WrapRow>
        </DoseRow>
      </CardSegment>
    </View>
  );
};

const EmptyHistory = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card>
      <EmptyState
        icon={History}
        title={t('doses.history.emptyTitle')}
        message={t('doses.history.emptyMessage')}
      />
    </Card>
  );
};

export const DoseHistoryList = (): ReactNode => {
  const { t } = useFormatter();
  const [minDoseCount, setMinDoseCount] = useState(FIRST_PAGE_SIZE);
  const {
    item: selectedDose,
    isOpen,
    openSheet,
    closeSheet,
  } = useItemSheet<Dose>();
  const paddingBottom = useBottomInset();
  return (
    <>
      <QueryContent query={useDoseHistory(minDoseCount)}>
        {({ doses, hasMore }) => (
          <FlashList
            drawDistance={LIST_DRAW_DISTANCE}
            data={doses}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <HistoryRow
                dose={item}
                isFirstOfDay={doses[index - 1]?.date !== item.date}
                isLastOfDay={doses[index + 1]?.date !== item.date}
                onPress={openSheet}
              />
            )}
            ListEmptyComponent={EmptyHistory}
            contentContainerStyle={{ paddingBottom }}
            onEndReached={() => hasMore && setMinDoseCount(2 * doses.length)}
          />
        )}
      </QueryContent>
      <FormSheet
        title={t('doses.correction.title')}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        {formProps =>
          selectedDose && (
            <CorrectDoseForm
              key={selectedDose.id}
              dose={selectedDose}
              {...formProps}
            />
          )
        }
      </FormSheet>
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  dayGap: { paddingBottom: CARD_GAP },
  // Extends behind the rounded corners of the segment below.
  dateCaption: {
    marginBottom: -RADII.card,
    paddingBottom: RADII.card + 8,
    paddingTop: 8,
    paddingHorizontal: CARD_PADDING,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.track,
  },
}));
