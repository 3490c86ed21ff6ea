import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  SHARE_TEXT_MAX_LENGTH,
  truncateShareText,
} from '../../domain/sharing/truncateShareText';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { useServices } from '../../services/ServicesContext';
import type { ShareTarget } from '../../services/sharing/shareService';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { CARD_PADDING, RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { SwitchField } from '../../shared/ui/fields/SwitchField';
import { Sheet } from '../../shared/ui/overlays/Sheet';

/** A long preview scrolls within this fraction of the window, so that the buttons stay in view. */
const PREVIEW_HEIGHT_FRACTION = 0.4;

export type ShareTextProps = {
  /** Whether the record has notes or results, which are shared only when switched on. */
  hasDetails?: boolean;
  /** Called only while the sheet is open. The result is truncated here. */
  buildText: (includeDetails: boolean) => string;
};

type ShareContentProps = ShareTextProps & { onClose: () => void };

const ShareContent = ({
  onClose,
  hasDetails,
  buildText,
}: ShareContentProps): ReactNode => {
  const { t } = useFormatter();
  const { messenger } = useSettings();
  const { sharing } = useServices();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [includeDetails, setIncludeDetails] = useState(false);
  const fullText = buildText(includeDetails);
  const text = truncateShareText(fullText);

  const sendText = (target: ShareTarget): void => {
    onClose();
    sharing.send(text, target);
  };

  return (
    <>
      <ScrollView
        role="region"
        aria-label={t('sharing.preview')}
        tabIndex={0}
        nestedScrollEnabled
        style={[
          styles.preview,
          { maxHeight: height * PREVIEW_HEIGHT_FRACTION },
        ]}
        contentContainerStyle={styles.previewContent}
      >
        <AppText variant="label" selectable>
          {text}
        </AppText>
      </ScrollView>
      {text !== fullText && (
        <AppText variant="caption" color="muted">
          {t('sharing.truncated', { max: formatNumber(SHARE_TEXT_MAX_LENGTH) })}
        </AppText>
      )}
      {hasDetails && (
        <View style={styles.fullWidthRow}>
          <SwitchField
            label={t('sharing.includeDetails')}
            value={includeDetails}
            onChange={setIncludeDetails}
          />
        </View>
      )}
      <Button
        variant="primary"
        icon={Send}
        label={t('sharing.sendViaMessenger')}
        onPress={() => sendText(messenger)}
      />
      <Button
        label={t('sharing.otherApps')}
        onPress={() => sendText('system')}
      />
      <AppText variant="caption" color="muted" align="center">
        {t(`sharing.messengerHint.${messenger}`)}
      </AppText>
    </>
  );
};

type ShareSheetProps = ShareContentProps & { isOpen: boolean };

/** Previews the exact text before it leaves the app. */
export const ShareSheet = ({
  isOpen,
  ...contentProps
}: ShareSheetProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Sheet
      title={t('common.share')}
      isOpen={isOpen}
      onClose={contentProps.onClose}
    >
      <ShareContent {...contentProps} />
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  preview: { borderRadius: RADII.tile, backgroundColor: colors.well },
  previewContent: { padding: 16 },
  fullWidthRow: { marginHorizontal: -CARD_PADDING },
}));
