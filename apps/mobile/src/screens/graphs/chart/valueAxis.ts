const TARGET_SECTION_COUNT = 4;
// Keeps a small change from filling the whole height.
const MIN_SPAN_FRACTION = 0.1;
const MIN_SECTION_COUNT = 2;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export type ValueAxis = { min: number; max: number; ticks: number[] };

/** An axis that holds all `values`, with ticks at round multiples of `minStep`. */
export function createValueAxis(values: readonly number[], minStep: number): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, highest * MIN_SPAN_FRACTION, minStep * MIN_SECTION_COUNT);
  const padding = (span - (highest - lowest)) / 2;
  const roughStep = Math.max(1, span / minStep / TARGET_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const multiplier = STEP_MULTIPLIERS.find(candidate => candidate * magnitude >= roughStep) ?? 10;
  const step = multiplier * magnitude * minStep;

  // Strictly below the lowest value, because the chart clips a dot on its bottom edge.
  const firstTickIndex = Math.max(0, Math.ceil((lowest - padding) / step) - 1);
  const lastTickIndex = Math.ceil((highest + padding) / step);
  return {
    min: firstTickIndex * step,
    max: lastTickIndex * step,
    ticks: Array.from(
      { length: lastTickIndex - firstTickIndex + 1 },
      (_, index) => (firstTickIndex + index) * step,
    ),
  };
}
