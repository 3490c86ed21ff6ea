import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { CARD_GAP } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SpacedRow } from '../../shared/ui/layout';
import { ProgressBar } from '../../shared/ui/ProgressBar';

type ProgressPanelProps = {
  label: string;
  /** From 0 to 1. Omitted for a single step whose progress is unknown. */
  fraction?: number;
};

/** Goes above a form, where it cannot scroll out of view. */
export const ProgressPanel = ({
  label,
  fraction,
}: ProgressPanelProps): ReactNode => {
  const colors = useColors();
  const percent = fraction && Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <SpacedRow>
        <AppText weight="medium">{label}</AppText>
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <AppText color="muted">{percent}%</AppText>
        )}
      </SpacedRow>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: CARD_GAP } });
