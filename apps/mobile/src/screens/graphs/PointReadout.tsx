import { Caption, Figure, IconButton, Tag } from '@chalkmark/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { LocalDate } from '@/domain/model';
import { roundToTenth } from '@/domain/rounding';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { appendUnit } from '@/formatting/numberFormatters';
import { useToday } from '@/stores/clockHooks';

import type { ChartPoint } from './chart/chartScale';
import type { GraphRange } from './ranges';

export type PointPresentation<Point> = {
  createFigure: (value: number) => { value: string; unit?: string };
  describePoint: (point: Point) => string | undefined;
  /** Whether a higher value is progress. Body weight, for one, may be meant to fall. */
  isHigherBetter: boolean;
  renderAccessory: (point: Point) => ReactNode;
};

type PointReadoutProps<Point> = PointPresentation<Point> & {
  points: readonly Point[];
  selectedPoint: Point;
  range: GraphRange;
  onSelectDate: (date: LocalDate) => void;
};

/** The selected point's value and date, the change over the range, and buttons to step. */
export function PointReadout<Point extends ChartPoint>(props: PointReadoutProps<Point>): ReactNode {
  const { points, selectedPoint, range, onSelectDate } = props;
  const { createFigure, describePoint, isHigherBetter, renderAccessory } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const selectedIndex = points.indexOf(selectedPoint);
  const previousPoint = points[selectedIndex - 1];
  const nextPoint = points[selectedIndex + 1];
  const delta = (points.at(-1)?.value ?? 0) - (points[0]?.value ?? 0);

  function formatValue(value: number): string {
    const figure = createFigure(value);
    return appendUnit(figure.value, figure.unit);
  }

  function formatCaption(point: Point): string {
    return joinParts([formatDay(point.date, 'shortWeekdayDayMonth', today), describePoint(point)]);
  }

  function selectPoint(point: Point | undefined): void {
    if (!point) return;
    onSelectDate(point.date);
    AccessibilityInfo.announceForAccessibility(
      `${formatValue(point.value)}, ${formatCaption(point)}`,
    );
  }

  const change = (delta > 0 ? '+' : '−') + formatValue(Math.abs(delta));
  return (
    <View testID="point-readout" className="-mb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Figure isLarge {...createFigure(selectedPoint.value)} />
        {roundToTenth(Math.abs(delta)) > 0 && (
          <Tag
            label={
              range === 'all'
                ? t('graphs.overallChange', { change })
                : t('graphs.rangeChange', { change, range: t(`graphs.ranges.${range}`) })
            }
            icon={delta > 0 ? TrendingUp : TrendingDown}
            tone={delta > 0 && isHigherBetter ? 'done' : 'primary'}
          />
        )}
      </View>
      <View className="-mt-2 -mr-3 flex-row flex-wrap items-center justify-end">
        <Caption className="min-w-2/5 flex-1">{formatCaption(selectedPoint)}</Caption>
        {renderAccessory(selectedPoint)}
        <IconButton
          label={t('graphs.previousPoint')}
          icon={ChevronLeft}
          variant="transparent"
          disabled={!previousPoint}
          onPress={() => selectPoint(previousPoint)}
        />
        <IconButton
          label={t('graphs.nextPoint')}
          icon={ChevronRight}
          variant="transparent"
          disabled={!nextPoint}
          onPress={() => selectPoint(nextPoint)}
        />
      </View>
    </View>
  );
}
