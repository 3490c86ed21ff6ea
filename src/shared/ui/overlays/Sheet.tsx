import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  CARD_PADDING,
  RADII,
} from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { CoverableView } from './CoverableView';
import { InsideSheetContext, useOverlayRegistration } from './overlayContexts';
import { OverlayTitle } from './OverlayTitle';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// The library's default backdrop, background and handle have untranslated accessibility labels.
const SheetBackdrop = ({
  animatedIndex,
  style,
}: BottomSheetBackdropProps): ReactNode => {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const opacityStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }),
    [animatedIndex],
  );
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, opacityStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};

const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().background]} />
);

const SheetHandle = (): ReactNode => <View style={useStyles().handle} />;

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** When set, swiping and the backdrop are disabled, and Close and Back call this instead. */
  onCloseRequest?: () => void;
  /** For content made of rows, which have their own padding. */
  unpadded?: boolean;
  children: ReactNode;
};

const PresentedSheet = ({
  title,
  isOpen,
  onClose,
  onCloseRequest,
  onDismissed,
  unpadded,
  children,
}: SheetProps & { onDismissed: () => void }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasAppeared, setHasAppeared] = useState(false);
  const markAppeared = useCallback(() => setHasAppeared(true), []);
  const requestClose = onCloseRequest ?? onClose;
  useOverlayRegistration(requestClose);

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
  }, [isOpen]);

  // The library ignores a dismissal that precedes the sheet's first layout.
  useEffect(() => {
    if (!isOpen && hasAppeared) modalRef.current?.dismiss();
  }, [isOpen, hasAppeared]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={onCloseRequest ? StaticBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // Content panning would intercept drags on the iOS picker wheels.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!onCloseRequest}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + 16}
      onAnimate={markAppeared}
      onChange={markAppeared}
      onDismiss={onDismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <CoverableView
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View style={styles.header}>
            <OverlayTitle title={title} />
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
          <View style={!unpadded && styles.paddedContent}>
            <InsideSheetContext value>{children}</InsideSheetContext>
          </View>
        </CoverableView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/** Ignores new props while closing. A portal update that lands just after the dismissal would present the sheet again. */
const MemoizedSheet = memo(
  PresentedSheet,
  (previous, next) => !previous.isOpen && !next.isOpen,
);

const StaticBackdrop = ({ style }: BottomSheetBackdropProps): ReactNode => (
  <View style={[style, useStyles().backdrop]} />
);

/**
 * `children` mount when the sheet opens, in a portal outside the screen's contexts.
 * Keep a text field's state in a child component: state outside the portal breaks IME composition.
 */
export const Sheet = (props: SheetProps): ReactNode => {
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  const handleDismissed = (): void => {
    if (props.isOpen) props.onClose();
    setIsMounted(false);
  };
  return (
    isMounted && <MemoizedSheet {...props} onDismissed={handleDismissed} />
  );
};

const useStyles = createStyleHook(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  header: {
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  paddedContent: { paddingHorizontal: CARD_PADDING, gap: 10 },
}));
