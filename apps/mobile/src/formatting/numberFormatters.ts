import { roundToTenth } from '@/domain/rounding';

export const NO_BREAK_SPACE = '\u00a0';
export const MISSING_FIGURE = '—';

export type NumberFormatters = {
  /** A value as it was entered: "62.25 kg". */
  formatExact: (value: number, unit?: string) => string;
  /** A derived value, rounded to 0.1: "1,102.3 lb". Null is a dash. */
  formatRounded: (value: number | null, unit?: string) => string;
  /** The text of a number field, without grouping. */
  formatInput: (value: number) => string;
};

export function appendUnit(text: string, unit: string | undefined): string {
  return unit ? text + NO_BREAK_SPACE + unit : text;
}

export function createNumberFormatters(localeTag: string): NumberFormatters {
  const groupedFormat = new Intl.NumberFormat(localeTag);
  const inputFormat = new Intl.NumberFormat(localeTag, { useGrouping: false });

  function formatExact(value: number, unit?: string): string {
    return appendUnit(groupedFormat.format(value), unit);
  }

  return {
    formatExact,
    formatRounded: (value, unit) =>
      value === null ? MISSING_FIGURE : formatExact(roundToTenth(value), unit),
    formatInput: value => inputFormat.format(value),
  };
}

/** "1:05", or "1:02:05" from one hour. */
export function formatSeconds(seconds: number): string {
  const totalSec = Math.round(seconds);
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const secondsText = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
