import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CARD_GAP } from '../../theme/metrics';
import { useBottomInset } from './useBottomInset';

type ScrollContentProps = { bottomPadding?: number; children: ReactNode };

/** A scrolling column of cards. */
export const ScrollContent = ({
  bottomPadding = 2 * CARD_GAP,
  children,
}: ScrollContentProps): ReactNode => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{
      gap: CARD_GAP,
      paddingBottom: useBottomInset() + bottomPadding,
    }}
  >
    {children}
  </ScrollView>
);
