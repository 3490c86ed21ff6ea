import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';

type FootnoteProps = { text: string };

export const Footnote = ({ text }: FootnoteProps): ReactNode => (
  <AppText variant="caption" color="muted" style={styles.text}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({ text: { paddingHorizontal: CARD_PADDING } });
