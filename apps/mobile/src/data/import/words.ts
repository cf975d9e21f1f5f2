import { getSearchKey } from '@/domain/names';

const WORD_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~’]+/;

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return getSearchKey(text).toLowerCase().split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/** Equates spellings such as "WARM_UP", "Warm-up" and "warmup". */
export function getKeyword(text: string): string {
  return splitWords(text).join('');
}
