import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { interceptBackButton } from '../interceptBackButton';

export const InsideSheetContext = createContext(false);

export const AdjustOverlayCountContext = createContext<(delta: number) => void>(
  () => undefined,
);

/** Registers a mounted overlay, dismisses the keyboard, and routes Android's back button to `onClose`. */
export const useOverlayRegistration = (onClose: () => void): void => {
  const adjustOverlayCount = useContext(AdjustOverlayCountContext);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    adjustOverlayCount(1);
    return () => adjustOverlayCount(-1);
  }, [adjustOverlayCount]);

  useEffect(() => interceptBackButton(() => closeOverlay()), []);
};
