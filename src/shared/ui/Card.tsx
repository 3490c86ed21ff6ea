import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_PADDING, RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';

type CardProps = ViewProps & {
  /** For cards made of rows, which have their own padding. */
  unpadded?: boolean;
  /** A tinted band above the card, such as a date. */
  caption?: string;
};

export const Card = ({
  unpadded,
  caption,
  style,
  ...viewProps
}: CardProps): ReactNode => {
  const styles = useStyles();
  const card = (
    <View
      {...viewProps}
      style={[styles.card, !unpadded && styles.padded, style]}
    />
  );
  if (caption === undefined) return card;
  return (
    <View style={styles.captioned}>
      <AppText
        role="heading"
        variant="label"
        align="center"
        style={styles.caption}
      >
        {caption}
      </AppText>
      {card}
    </View>
  );
};

type CardSegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One item of a virtualized list that reads as a single card. */
export const CardSegment = ({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
};

/** Padded content inside an unpadded card. */
export const CardSection = ({ style, ...viewProps }: ViewProps): ReactNode => (
  <View {...viewProps} style={[useStyles().section, style]} />
);

export const Divider = (): ReactNode => <View style={useStyles().divider} />;

const useStyles = createStyleHook(colors => ({
  card: {
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: CARD_PADDING, paddingVertical: 16, gap: 8 },
  captioned: { borderRadius: RADII.card + 2, backgroundColor: colors.track },
  caption: { paddingHorizontal: CARD_PADDING, paddingVertical: 8 },
  segment: { backgroundColor: colors.surface },
  firstSegment: {
    paddingTop: 6,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    paddingBottom: 6,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  section: { paddingHorizontal: CARD_PADDING, paddingVertical: 8, gap: 4 },
  divider: {
    height: 1,
    marginHorizontal: CARD_PADDING,
    backgroundColor: colors.well,
  },
}));
