import { Card, SegmentedPicker, Text } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/model';
import { useToday } from '@/stores/clockHooks';

import type { ChartPoint } from './chart/chartScale';
import { DateChart } from './chart/DateChart';
import { PointReadout, type PointPresentation } from './PointReadout';
import { filterByRange, GRAPH_RANGES, selectDefaultRange, type GraphRange } from './ranges';

type GraphCardProps<Point> = PointPresentation<Point> & {
  /** In date order. */
  points: readonly Point[];
  minValueStep?: number;
};

/** A chart with its range choice and the readout of its selected point. */
export function GraphCard<Point extends ChartPoint>({
  points,
  minValueStep = 1,
  ...presentation
}: GraphCardProps<Point>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenRange, setChosenRange] = useState<GraphRange>();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const range = chosenRange ?? selectDefaultRange(points, today);
  const rangePoints = filterByRange(points, range, today);
  const selectedPoint =
    rangePoints.find(point => point.date === selectedDate) ?? rangePoints.at(-1);

  return (
    <Card className="gap-3 p-4">
      {selectedPoint ? (
        <>
          <PointReadout
            points={rangePoints}
            selectedPoint={selectedPoint}
            range={rangePoints.length === points.length ? 'all' : range}
            onSelectDate={setSelectedDate}
            {...presentation}
          />
          <DateChart
            points={rangePoints}
            selectedPoint={selectedPoint}
            minValueStep={minValueStep}
            formatValue={value => presentation.createFigure(value).value}
            onSelectDate={setSelectedDate}
          />
        </>
      ) : (
        <Text tone="quiet" className="px-4 py-24 text-center">
          {t(points.length > 0 ? 'graphs.emptyRange' : 'graphs.emptyMetric')}
        </Text>
      )}
      <SegmentedPicker
        label={t('graphs.range')}
        options={GRAPH_RANGES}
        getOptionLabel={option => t(`graphs.ranges.${option}`)}
        value={range}
        onChange={setChosenRange}
      />
    </Card>
  );
}
