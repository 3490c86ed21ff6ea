import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

/** Fixed, because the plot cannot grow with the text. A DataTable gives the same values at any size. */
const FONT_SIZE = 12;

type ChartTextProps = {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'start' | 'middle';
  emphasized?: boolean;
  children: string;
};

export const ChartText = ({
  x,
  y,
  anchor = 'middle',
  emphasized,
  children,
}: ChartTextProps): ReactNode => {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fontSize={FONT_SIZE}
      fontFamily={emphasized ? FONT_FAMILIES.medium : FONT_FAMILIES.regular}
      fill={emphasized ? colors.ink : colors.muted}
    >
      {children}
    </Text>
  );
};
