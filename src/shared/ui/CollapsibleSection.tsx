import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type CollapsibleSectionProps = {
  title: string;
  /** Shown below `title` while collapsed. */
  summary?: string;
  icon?: LucideIcon;
  initiallyExpanded?: boolean;
  /** Set while the content has a validation error, so that the error cannot be hidden. */
  forceExpanded?: boolean;
  onExpand?: () => void;
  children: ReactNode;
};

export const CollapsibleSection = ({
  title,
  summary,
  icon,
  initiallyExpanded = false,
  forceExpanded = false,
  onExpand,
  children,
}: CollapsibleSectionProps): ReactNode => {
  const [isToggledOn, setIsToggledOn] = useState(initiallyExpanded);
  const isExpanded = isToggledOn || forceExpanded;
  const toggleSection = (): void => {
    setIsToggledOn(!isExpanded || forceExpanded);
    if (!isExpanded) onExpand?.();
  };
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={toggleSection}>
        <ListRow
          title={title}
          description={!isExpanded && summary ? summary : undefined}
          icon={icon}
          trailing={<Icon icon={isExpanded ? Minus : Plus} color="accent" />}
        />
      </Touchable>
      {isExpanded && children}
    </View>
  );
};
