import {
  createContext,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { ThemeName } from '../theme/theme';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate or LocalTime, according to `mode`. */
  value: string | null;
  /** Where the picker opens when `value` is null; defaults to the current date or time. */
  initialValue?: string;
  onChange: (value: string) => void;
  /** The content that opens the picker when pressed. */
  children: ReactNode;
};

export type ScreenReader = Pick<
  AccessibilityInfo,
  | 'announceForAccessibilityWithOptions'
  | 'isScreenReaderEnabled'
  | 'sendAccessibilityEvent'
>;

/** The parts of the view that each entry point supplies. */
export type ViewPlatform = {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  SheetTextInput: ComponentType<TextInputProps>;
  screenReader: ScreenReader;
  /** A text scale that the renderer does not apply itself. Phones apply their own, so it is 1 there. */
  useTextScale: () => number;
  /** Makes native dialogs and the keyboard follow the app's theme setting. */
  applyNativeTheme?: (theme: ThemeName | 'system') => void;
};

export const ViewPlatformContext = createContext<ViewPlatform | null>(null);
export const TextScaleContext = createContext(1);
export const ScreenReaderContext =
  createContext<ScreenReader>(AccessibilityInfo);

export const useViewPlatform = (): ViewPlatform =>
  useRequiredContext(ViewPlatformContext, 'ViewPlatformContext');

const MIN_WIDTH_FOR_COLUMNS = 280;

/** True when text is so large for the screen width that side-by-side content should stack. */
export const useStackedLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  const textScale = useContext(TextScaleContext);
  return width / (fontScale * textScale) < MIN_WIDTH_FOR_COLUMNS;
};
