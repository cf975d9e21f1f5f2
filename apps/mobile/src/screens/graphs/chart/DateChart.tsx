import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LocalDate } from '@/domain/model';

import { DateLabels, GridLines, ValueLabels } from './ChartAxes';
import { ChartLines } from './ChartLines';
import { createChartScale, findNearestDate, type ChartPoint } from './chartScale';

type DateChartProps = {
  /** In date order. There is at least one. */
  points: readonly ChartPoint[];
  selectedPoint: ChartPoint;
  minValueStep: number;
  formatValue: (value: number) => string;
  onSelectDate: (date: LocalDate) => void;
};

/** A line chart spaced by date. A tap or a horizontal drag selects the nearest point. */
export function DateChart({
  points,
  selectedPoint,
  minValueStep,
  formatValue,
  onSelectDate,
}: DateChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scale = createChartScale(points, width, minValueStep);

  const selectNearest = ({ x }: { x: number }): void =>
    onSelectDate(findNearestDate(points, scale, x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).onStart(selectNearest),
  );

  // Screen readers reach the values through the readout above the chart.
  return (
    <View aria-hidden className="flex-row gap-2">
      <ValueLabels labels={scale.valueAxis.ticks.map(formatValue)} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="chart"
          collapsable={false}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className="h-54 flex-1"
        >
          {width > 0 && (
            <View className="pointer-events-none flex-1">
              <GridLines scale={scale} />
              <View className="absolute size-full overflow-hidden">
                <ChartLines points={points} scale={scale} />
              </View>
              <DateLabels scale={scale} />
              <View
                className="absolute -mt-2 -ml-2 size-4 rounded-full border-3 border-line bg-card"
                style={{
                  left: scale.getX(selectedPoint.date),
                  top: scale.getY(selectedPoint.value),
                }}
              />
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
