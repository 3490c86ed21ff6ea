import type { ReactNode } from 'react';
import { G, Line } from 'react-native-svg';
import { formatNumber } from '../../numbers/formatNumber';
import { useColors } from '../../theme/theme';
import { PLOT_MARGINS, type ChartLayout } from './chartLayout';
import { ChartText } from './ChartText';

type ChartAxesProps = { layout: ChartLayout; xAxisTitle: string };

export const ChartAxes = ({
  layout,
  xAxisTitle,
}: ChartAxesProps): ReactNode => {
  const colors = useColors();
  const { width, height, scaleX, scaleY, xTicks, yTicks } = layout;
  const xAxisY = height - 9;
  return (
    <G>
      {yTicks.map(tick => (
        <G key={tick}>
          <Line
            x1={PLOT_MARGINS.left}
            x2={width}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={colors.track}
          />
          <ChartText x={0} y={scaleY(tick)} anchor="start">
            {formatNumber(tick)}
          </ChartText>
        </G>
      ))}
      <ChartText x={0} y={xAxisY} anchor="start">
        {xAxisTitle}
      </ChartText>
      {xTicks.map(tick => (
        <ChartText key={tick} x={scaleX(tick)} y={xAxisY}>
          {String(tick)}
        </ChartText>
      ))}
    </G>
  );
};
