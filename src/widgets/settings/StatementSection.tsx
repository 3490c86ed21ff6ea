import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

type StatementSectionProps = { icon: LucideIcon; title: string; body: string };

/** A heading and a paragraph, for a padded Card. */
export const StatementSection = ({
  icon,
  title,
  body,
}: StatementSectionProps): ReactNode => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <Icon icon={icon} color="accentText" size={22} />
      <AppText role="heading" weight="medium">
        {title}
      </AppText>
    </View>
    <AppText variant="label" color="muted">
      {body}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  section: { paddingVertical: 6, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
