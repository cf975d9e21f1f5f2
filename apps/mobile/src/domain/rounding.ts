// Binary floats fall just short of exact halves: 62.25 * (1 + 8 / 30) is 78.84999999999999.
const HALF_UP_TOLERANCE = 1e-7;

/** Rounds half up to a multiple of `step`. `1 / step` must be an integer. */
export function roundToStep(value: number, step: number): number {
  const stepsPerUnit = Math.round(1 / step);
  return Math.round(value * stepsPerUnit + HALF_UP_TOLERANCE) / stepsPerUnit;
}

/** The single, final rounding of a derived figure. */
export function roundToTenth(value: number): number {
  return roundToStep(value, 0.1);
}
