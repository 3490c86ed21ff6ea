import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import type { ViewPlatform } from '../shared/ui/viewPlatform';
import { AndroidDateTimeInput } from './dateTimeInput/AndroidDateTimeInput';
import { IosDateTimeInput } from './dateTimeInput/IosDateTimeInput';

export const deviceViewPlatform: ViewPlatform = {
  DateTimeInput:
    Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput,
  SheetTextInput: BottomSheetTextInput,
  screenReader: AccessibilityInfo,
  useTextScale: () => 1,
  applyNativeTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
