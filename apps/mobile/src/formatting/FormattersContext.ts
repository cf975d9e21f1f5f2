import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@/i18n/locale';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createErrorFormatters, type ErrorFormatters } from './errorFormatters';
import { createLogFormatters, type LogFormatters } from './logFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

type LocaleOptions = { language: Language; localeTag: string; firstWeekday: number };

type NameSorter = { sortByName: <Row extends { name: string }>(rows: readonly Row[]) => Row[] };

export type Formatters = LocaleOptions &
  NumberFormatters &
  DateFormatters &
  LogFormatters &
  ErrorFormatters &
  NameSorter;

export function createFormatters(t: TFunction, options: LocaleOptions): Formatters {
  const numberFormatters = createNumberFormatters(options.localeTag);
  let collator: Intl.Collator | undefined;
  return {
    ...options,
    ...numberFormatters,
    ...createDateFormatters(options.localeTag),
    ...createLogFormatters(t, numberFormatters),
    ...createErrorFormatters(t, numberFormatters),
    sortByName(rows) {
      const { compare } = (collator ??= new Intl.Collator(options.localeTag));
      return [...rows].sort((first, second) => compare(first.name, second.name));
    },
  };
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside FormattersContext');
  return formatters;
}
