import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CARD_PADDING, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { useOverlayRegistration } from './overlayContexts';
import { OverlayTitle } from './OverlayTitle';

export type DialogOptions<Choice extends string> = {
  title: string;
  message?: string;
  choices: readonly { value: Choice; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
};

type DialogProps = DialogOptions<string> & {
  onChoose: (choice: string | null) => void;
};

/** A plain view, because a native Modal would draw above the lock screen. */
export const Dialog = ({
  title,
  message,
  choices,
  cancelLabel,
  onChoose,
}: DialogProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelDialog = (): void => onChoose(null);
  useOverlayRegistration(cancelDialog);
  return (
    <SafeAreaView style={styles.backdrop}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <OverlayTitle title={title} align="center" />
          {message !== undefined && (
            <AppText variant="label" color="muted" align="center">
              {message}
            </AppText>
          )}
          <View style={styles.buttons}>
            {choices.map(({ value, label, variant }) => (
              <Button
                key={value}
                label={label}
                variant={variant}
                onPress={() => onChoose(value)}
              />
            ))}
            <Button
              variant="neutral"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
};

const useStyles = createStyleHook(colors => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    padding: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  content: { padding: CARD_PADDING, gap: 8 },
  buttons: { paddingTop: 8, gap: 8 },
}));
