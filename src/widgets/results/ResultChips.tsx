import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseResults } from '../../domain/results/parseResults';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatReading } from '../../features/results/formatReading';
import { WrapRow } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';

/** Bounds the rendering per keystroke when a long report is pasted. */
const MAX_CHIP_COUNT = 20;

type ResultChipsProps = { text: string };

/** Shows which values in `text` will be charted. Renders nothing when there are none. */
export const ResultChips = ({ text }: ResultChipsProps): ReactNode => {
  const { t } = useFormatter();
  const readings = parseResults(text);
  if (readings.length === 0) return null;
  const hiddenCount = readings.length - MAX_CHIP_COUNT;
  return (
    <WrapRow
      role="group"
      aria-label={t('results.recognised')}
      style={styles.row}
    >
      {readings.slice(0, MAX_CHIP_COUNT).map((reading, index) => (
        <Tag key={index} icon={ChartLine} label={formatReading(t, reading)} />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </WrapRow>
  );
};

const styles = StyleSheet.create({ row: { paddingBottom: 8 } });
