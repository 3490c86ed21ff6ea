import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimelineEntry } from '../../domain/cycles/timeline';
import type { MedicationEvent } from '../../domain/medications/medicationEvents';
import type { EmbryoStatus } from '../../domain/records/visit';
import {
  formatEmbryoWithStatus,
  formatMedicationEvent,
} from '../../features/cycles/timelineWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { WrapRow } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';

const EMBRYO_ICONS: Record<EmbryoStatus, LucideIcon> = {
  fresh: CircleDot,
  frozen: Snowflake,
  transferred: ArrowRight,
  discarded: Minus,
};

const EVENT_ICONS: Record<MedicationEvent['type'], LucideIcon> = {
  started: Play,
  resumed: Play,
  doseChanged: ArrowUpDown,
  stopped: Square,
  ended: Square,
  oneOff: AlarmClock,
};

type TimelineTagsProps = { entry: TimelineEntry; today: LocalDate };

/** Tags are keyed by index, so that FlashList can recycle them. */
export const TimelineTags = ({
  entry: { visit, medicationEvents },
  today,
}: TimelineTagsProps): ReactNode => {
  const formatter = useFormatter();
  const tags = [
    ...(visit?.embryoEntries ?? []).map(embryo => ({
      icon: EMBRYO_ICONS[embryo.status],
      label: formatEmbryoWithStatus(formatter, embryo),
      neutral: embryo.status === 'discarded',
    })),
    ...medicationEvents.map(event => ({
      icon: EVENT_ICONS[event.type],
      label: formatMedicationEvent(formatter, event, today),
    })),
  ];
  return (
    tags.length > 0 && (
      <WrapRow style={styles.tags}>
        {tags.map((tag, index) => (
          <Tag key={index} {...tag} />
        ))}
      </WrapRow>
    )
  );
};

const styles = StyleSheet.create({ tags: { paddingTop: 6 } });
