import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CARD_PADDING } from '../../theme/metrics';
import { useValidationMessage } from '../../validation/useValidationMessage';
import { AppText } from '../AppText';

type FieldErrorProps = {
  /** A validation code, or text that is already translated. */
  error: string;
  /** Aligns the text with a ListRow above it. */
  belowRow?: boolean;
};

export const FieldError = ({ error, belowRow }: FieldErrorProps): ReactNode => {
  const message = useValidationMessage(error);
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="caption"
      color="danger"
      style={belowRow && styles.belowRow}
    >
      {message}
    </AppText>
  );
};

const styles = StyleSheet.create({
  belowRow: { paddingHorizontal: CARD_PADDING, paddingBottom: 8 },
});
