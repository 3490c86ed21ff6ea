import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmountLine } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';

/** Longer amounts do not fit a 320 pt screen in display type. */
const MAX_DISPLAY_LENGTH = 10;

type HeadlineAmountProps = {
  /** For screen readers. */
  label: string;
  amount: number;
  caption: string;
};

export const HeadlineAmount = ({
  label,
  amount,
  caption,
}: HeadlineAmountProps): ReactNode => {
  const formatter = useFormatter();
  const text = formatter.formatMoney(amount);
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={formatAmountLine(formatter, label, amount)}
      >
        <AppText
          variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          align="center"
        >
          {text}
        </AppText>
      </View>
      <AppText variant="label" color="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
};
