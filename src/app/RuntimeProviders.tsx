import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { MinuteTickerContext } from '../features/clock/minuteTicker';
import { DataContext } from '../features/data/DataContext';
import { ServicesContext } from '../services/ServicesContext';
import {
  ScreenReaderContext,
  TextScaleContext,
  ViewPlatformContext,
  type ViewPlatform,
} from '../shared/ui/viewPlatform';
import type { Runtime } from './createRuntime';

type RuntimeProvidersProps = {
  runtime: Runtime;
  viewPlatform: ViewPlatform;
  children: ReactNode;
};

export const RuntimeProviders = ({
  runtime,
  viewPlatform,
  children,
}: RuntimeProvidersProps): ReactNode => (
  <ServicesContext value={runtime.services}>
    <DataContext value={runtime}>
      <MinuteTickerContext value={runtime.minuteTicker}>
        <QueryClientProvider client={runtime.queryClient}>
          <StoreProvider store={runtime.store}>
            <ViewPlatformContext value={viewPlatform}>
              <TextScaleContext value={viewPlatform.useTextScale()}>
                <ScreenReaderContext value={viewPlatform.screenReader}>
                  <GestureHandlerRootView>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                      <KeyboardProvider>{children}</KeyboardProvider>
                    </SafeAreaProvider>
                  </GestureHandlerRootView>
                </ScreenReaderContext>
              </TextScaleContext>
            </ViewPlatformContext>
          </StoreProvider>
        </QueryClientProvider>
      </MinuteTickerContext>
    </DataContext>
  </ServicesContext>
);
