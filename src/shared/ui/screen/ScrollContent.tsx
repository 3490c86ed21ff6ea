import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { CARD_GAP } from '../../theme/metrics';
import { useBottomInset } from './useBottomInset';

/** In a browser, a scroll view with no control inside it must take focus to be scrolled by keyboard. */
export const SCROLL_VIEW_TAB_INDEX = Platform.select({ web: 0 as const });

type ScrollContentProps = { bottomPadding?: number; children: ReactNode };

/** A scrolling column of cards. */
export const ScrollContent = ({
  bottomPadding = 2 * CARD_GAP,
  children,
}: ScrollContentProps): ReactNode => (
  <ScrollView
    tabIndex={SCROLL_VIEW_TAB_INDEX}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{
      gap: CARD_GAP,
      paddingBottom: useBottomInset() + bottomPadding,
    }}
  >
    {children}
  </ScrollView>
);
