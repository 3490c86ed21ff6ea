import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { calculateChartLayout } from '../../src/shared/ui/charts/chartLayout';

const CHART_SIZE = { width: 280, height: 140 };

const pointArbitrary = fc.record({
  x: fc.integer({ min: 1, max: 300 }),
  y: fc.nat(10_000_000).map(hundredths => hundredths / 100),
});

test('every point lies inside the chart', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), points => {
      const { scaleX, scaleY } = calculateChartLayout({
        ...CHART_SIZE,
        points,
        yAxisIncludes: [0],
      });
      for (const { x, y } of points) {
        expect(scaleX(x)).toBeGreaterThan(0);
        expect(scaleX(x)).toBeLessThan(CHART_SIZE.width);
        expect(scaleY(y)).toBeGreaterThan(0);
        expect(scaleY(y)).toBeLessThan(CHART_SIZE.height);
      }
    }),
  );
});

test('x ticks that would overlap are omitted', () => {
  const points = [1, 2, 3, 60].map(x => ({ x, y: 1 }));
  expect(
    calculateChartLayout({ ...CHART_SIZE, points, yAxisIncludes: [0] }).xTicks,
  ).toEqual([1, 60]);
});
