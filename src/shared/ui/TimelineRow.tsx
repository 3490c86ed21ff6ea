import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_PADDING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Touchable } from './Touchable';
import { useStackedLayout } from './viewPlatform';

type TimelineRowProps = {
  /** The time, date or DAY before the rule. */
  leading: ReactNode;
  leadingWidth?: number;
  onPress?: () => void;
  children: ReactNode;
};

export const TimelineRow = ({
  leading,
  leadingWidth = 58,
  onPress,
  children,
}: TimelineRowProps): ReactNode => {
  const styles = useStyles();
  const content = useStackedLayout() ? (
    <View style={styles.container}>
      <View style={styles.stackedLeading}>{leading}</View>
      {children}
    </View>
  ) : (
    <View style={[styles.container, styles.row]}>
      <View style={[styles.leading, { minWidth: leadingWidth }]}>
        {leading}
      </View>
      <View style={styles.entry}>{children}</View>
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
};

const useStyles = createStyleHook(colors => ({
  container: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 10 },
  leading: { alignItems: 'center', justifyContent: 'center' },
  stackedLeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  entry: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 12,
    borderLeftWidth: 1,
    borderLeftColor: colors.track,
  },
}));
