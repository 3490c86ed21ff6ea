import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SpacedRow } from '../../shared/ui/layout';

type MoodCardProps = {
  title: string;
  /** A link button at the end of the header. */
  link: ReactNode;
  children: ReactNode;
};

/** The card around a MoodPicker, on Home and in the day editor. */
export const MoodCard = ({
  title,
  link,
  children,
}: MoodCardProps): ReactNode => (
  <Card>
    <SpacedRow style={styles.header}>
      <AppText role="heading" weight="medium">
        {title}
      </AppText>
      {link}
    </SpacedRow>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  // The link's touch area already supplies most of the spacing.
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -7 },
});
