import { Text } from '@chalkmark/ui';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/formatting/FormattersContext';

import { PLOT_HEIGHT, PLOT_INSET, type ChartScale } from './chartScale';
import { createDateAxis } from './dateAxis';

const DATE_LABEL_WIDTH = 72;

function AxisLabel(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="tag" tone="quiet" maxFontSizeMultiplier={1.2} {...props} />;
}

export function ValueLabels({ labels }: { labels: readonly string[] }): ReactNode {
  return (
    <View
      className="flex-col-reverse justify-between"
      style={{ height: PLOT_HEIGHT + 2 * PLOT_INSET }}
    >
      {labels.map(label => (
        <View key={label} className="justify-center" style={{ height: 2 * PLOT_INSET }}>
          <AxisLabel>{label}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

export function GridLines({ scale }: { scale: ChartScale }): ReactNode {
  return scale.valueAxis.ticks.map(value => (
    <View
      key={value}
      className="absolute h-px w-full bg-divider"
      style={{ top: scale.getY(value) }}
    />
  ));
}

export function DateLabels({ scale }: { scale: ChartScale }): ReactNode {
  const { formatDay } = useFormatters();
  const { style, ticks } = createDateAxis(scale.firstDate, scale.lastDate);
  return ticks.map(date => (
    <View
      key={date}
      className="absolute bottom-0 items-center"
      style={{ left: scale.getX(date) - DATE_LABEL_WIDTH / 2, width: DATE_LABEL_WIDTH }}
    >
      <AxisLabel>{formatDay(date, style, style === 'year' ? undefined : date)}</AxisLabel>
    </View>
  ));
}
