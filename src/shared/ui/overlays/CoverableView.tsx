import { useReducer, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AdjustOverlayCountContext } from './overlayContexts';

/** Hidden from screen readers while a sheet opened by one of its descendants covers it. */
export const CoverableView = (viewProps: ViewProps): ReactNode => {
  const [overlayCount, adjustOverlayCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  return (
    <AdjustOverlayCountContext value={adjustOverlayCount}>
      <View {...viewProps} aria-hidden={overlayCount > 0} collapsable={false} />
    </AdjustOverlayCountContext>
  );
};
