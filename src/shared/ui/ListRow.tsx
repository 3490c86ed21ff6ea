import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpacedRow } from './layout';
import { Touchable } from './Touchable';

type ListRowProps = {
  /** Small text above `title`. */
  label?: string;
  title: string;
  /** Small text below `title`. */
  description?: string;
  icon?: LucideIcon;
  /** Shown after the text; wraps below it when space runs out. */
  accessory?: ReactNode;
  /** The fixed element at the end. Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  titleColor?: 'ink' | 'muted' | 'danger';
  onPress?: () => void;
};

export const ListRow = ({
  label,
  title,
  description,
  icon,
  accessory,
  titleColor = 'ink',
  onPress,
  trailing = onPress && <RowChevron />,
}: ListRowProps): ReactNode => {
  const content = (
    <View style={styles.row}>
      {icon && (
        <Icon
          icon={icon}
          color={titleColor === 'danger' ? 'danger' : 'muted'}
        />
      )}
      <SpacedRow style={styles.content}>
        <View style={styles.text}>
          {label !== undefined && (
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          )}
          <AppText color={titleColor}>{title}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          )}
        </View>
        {accessory}
      </SpacedRow>
      {trailing}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
};

export const RowChevron = (): ReactNode => (
  <Icon icon={ChevronRight} size={20} />
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
