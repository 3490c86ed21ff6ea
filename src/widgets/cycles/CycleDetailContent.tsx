import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP, LIST_DRAW_DISTANCE } from '../../shared/theme/metrics';
import { Card, CardSegment } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../shared/ui/FloatingAddButton';
import { useBottomInset } from '../../shared/ui/screen/useBottomInset';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { CycleDoses } from '../doses/CycleDoses';
import { CycleResults } from '../results/CycleResults';
import { TimelineEntryRow } from '../timeline/TimelineEntryRow';
import { CycleDetailFooter } from './CycleDetailFooter';
import type { CycleSheetName } from './CycleDetailSheets';
import { CycleSummaryCard } from './CycleSummaryCard';

const VIEWS = ['timeline', 'results', 'doses'] as const;

type CycleDetailContentProps = {
  detail: CycleDetail;
  onOpenSheet: (sheet: CycleSheetName) => void;
};

/** Memoized, so that opening a sheet does not render the timeline again. */
export const CycleDetailContent = memo(
  ({ detail, onOpenSheet }: CycleDetailContentProps): ReactNode => {
    const { t } = useFormatter();
    const today = useToday();
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
    const { cycle, timeline } = detail;

    const header = (
      <View style={styles.header}>
        <CycleSummaryCard
          detail={detail}
          onEnd={() => onOpenSheet('end')}
          onStartNext={() => onOpenSheet('next')}
        />
        <SegmentedControl
          label={t('cycles.viewLabel')}
          options={VIEWS.map(value => ({
            value,
            label: t(`cycles.view.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </View>
    );

    const footer = (
      <>
        {view === 'results' && <CycleResults cycle={cycle} />}
        {view === 'doses' && <CycleDoses cycle={cycle} />}
        {view === 'timeline' && timeline.length === 0 && (
          <Card>
            <EmptyState
              icon={ClipboardList}
              title={t('cycles.timeline.emptyTitle')}
              message={t('cycles.timeline.emptyMessage')}
            />
          </Card>
        )}
        <CycleDetailFooter
          detail={detail}
          onDelete={() => onOpenSheet('delete')}
        />
      </>
    );

    return (
      <View style={[styles.container, { marginBottom: bottomInset }]}>
        <FlashList
          drawDistance={LIST_DRAW_DISTANCE}
          data={view === 'timeline' ? timeline : []}
          keyExtractor={entry => entry.key}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === timeline.length - 1}
            >
              <TimelineEntryRow cycle={cycle} entry={item} today={today} />
            </CardSegment>
          )}
        />
        <FloatingAddButton
          label={t('cycles.addVisit')}
          onPress={() =>
            navigation.navigate('VisitForm', { cycleId: cycle.id })
          }
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
