import type { ScreenReader } from '../../src/shared/ui/viewPlatform';
import { getPhoneState, updatePhoneState } from '../phoneState';

const speakText = (text: string): void => {
  const { screenReaderEnabled, spokenTexts } = getPhoneState();
  if (screenReaderEnabled)
    updatePhoneState({ spokenTexts: [...spokenTexts, text] });
};

/** Lists in the Phone panel what the app makes a screen reader say. */
export const previewScreenReader: ScreenReader = {
  isScreenReaderEnabled: async () => getPhoneState().screenReaderEnabled,
  announceForAccessibilityWithOptions: speakText,
  sendAccessibilityEvent: view => speakText(view.textContent ?? ''),
};
