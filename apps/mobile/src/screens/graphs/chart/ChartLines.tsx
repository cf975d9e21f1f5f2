import { useColor } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { PLOT_HEIGHT, PLOT_INSET, type ChartPoint, type ChartScale } from './chartScale';

// Beyond this, the dots would merge into a thick line.
const MAX_DOT_COUNT = 60;

type ChartLinesProps = { points: readonly ChartPoint[]; scale: ChartScale };

type LineItem = { value: number; spacing: number };

/** An item's `spacing` is the distance to the next item. */
function createLineItems(points: readonly ChartPoint[], scale: ChartScale): LineItem[] {
  return points.map(({ date, value }, index) => ({
    value: value - scale.valueAxis.min,
    spacing: scale.getX(points[index + 1]?.date ?? date) - scale.getX(date),
  }));
}

export function ChartLines({ points, scale }: ChartLinesProps): ReactNode {
  const lineColor = useColor('line');
  const quietColor = useColor('quiet');
  const { width, valueAxis, firstDate, lastDate, getX } = scale;
  const averagePoints = points.flatMap(({ date, average }) =>
    average === undefined ? [] : { date, value: average },
  );
  const valueItems = createLineItems(points, scale);
  const averageItems = createLineItems(averagePoints, scale);
  const hasAverage = averageItems.length > 0;
  const hasDots = points.length <= MAX_DOT_COUNT;
  const valueColor = hasAverage ? quietColor : lineColor;

  return (
    <LineChart
      // The library mounts label views for each item of its first series, and ends every area where
      // that series ends. So it holds only two invisible items, at the first and the last date.
      data={[{ value: 0 }, { value: 0 }]}
      color1="transparent"
      hideDataPoints1
      data2={valueItems}
      color2={valueColor}
      thickness2={hasAverage ? 0.5 : 2}
      dataPointsColor2={valueColor}
      dataPointsRadius2={hasAverage ? 2 : 3.5}
      hideDataPoints2={!hasDots}
      areaChart2={!hasAverage}
      startFillColor2={lineColor}
      endFillColor2={lineColor}
      startOpacity2={0.12}
      endOpacity2={0.12}
      data3={hasAverage ? averageItems : undefined}
      color3={lineColor}
      thickness3={2.5}
      hideDataPoints3
      width={width}
      height={PLOT_HEIGHT}
      maxValue={valueAxis.max - valueAxis.min}
      initialSpacing={getX(firstDate)}
      spacing={getX(lastDate) - getX(firstDate)}
      endSpacing={PLOT_INSET}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={PLOT_INSET + 1}
      xAxisThickness={0}
      overflowBottom={PLOT_INSET}
      hideAxesAndRules
      disableScroll
    />
  );
}
