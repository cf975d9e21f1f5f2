type TimePart = number | string;

/** Takes the groups of a pattern match as they are. A missing part is 0. */
export function countSeconds(
  hours: TimePart = 0,
  minutes: TimePart = 0,
  seconds: TimePart = 0,
): number {
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
