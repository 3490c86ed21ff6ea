import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { CARD_GAP } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useStackedLayout } from '../viewPlatform';
import { SCROLL_VIEW_TAB_INDEX } from './ScrollContent';
import { useBottomInset } from './useBottomInset';

/** Keeps the focused field's error line visible above the footer. */
const FOCUSED_FIELD_MARGIN = 48;

type SubmitErrorProps = { message: string };

/** At large text sizes the notice would fill the space above the keyboard, so it waits until that closes. */
const SubmitError = ({ message }: SubmitErrorProps): ReactNode => {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isHidden = useStackedLayout() && isKeyboardVisible;
  return (
    <Notice
      variant="error"
      message={message}
      style={isHidden && styles.hidden}
    />
  );
};

type FormContentProps = {
  onSubmit: () => void;
  submitDisabled?: boolean;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Shown above the button, where it cannot scroll out of view. */
  submitError?: string;
  children: ReactNode;
};

/** A scrolling column of cards whose focused field and submit button stay above the keyboard. */
export const FormContent = ({
  onSubmit,
  submitDisabled,
  submitLabel,
  submitError,
  children,
}: FormContentProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(72);
  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        tabIndex={SCROLL_VIEW_TAB_INDEX}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View
          style={styles.footer}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {submitError !== undefined && <SubmitError message={submitError} />}
          <Button
            variant="primary"
            label={submitLabel ?? t('common.save')}
            disabled={submitDisabled}
            onPress={onSubmit}
          />
        </View>
      </KeyboardStickyView>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: { flex: 1 },
  hidden: { display: 'none' },
  cards: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  footer: { padding: 12, gap: 8, backgroundColor: colors.canvas },
}));
