import de from 'dayjs/locale/de';
import en from 'dayjs/locale/en';
import es from 'dayjs/locale/es';
import fr from 'dayjs/locale/fr';
import it from 'dayjs/locale/it';
import nl from 'dayjs/locale/nl';
import pt from 'dayjs/locale/pt';
import sv from 'dayjs/locale/sv';

import { getKeyword } from '../words';

const MIN_ABBREVIATION_LENGTH = 3;
const MONTHS = [en, de, es, fr, it, nl, pt, sv]
  .flatMap(locale => [locale.months ?? [], locale.monthsShort ?? []])
  .flatMap(names => names.map((name, index) => ({ keyword: getKeyword(name), month: index + 1 })));

/** The month from 1 to 12 that `keyword` names or abbreviates. */
export function findMonth(keyword: string): number | undefined {
  if (keyword.length < MIN_ABBREVIATION_LENGTH) return undefined;
  return MONTHS.find(candidate => candidate.keyword.startsWith(keyword))?.month;
}
