const GUARD = "'";
// A leading apostrophe is guarded too, so that removing a guard is never ambiguous.
const FORMULA_PATTERN = /^['=+\-@\t\r＝＋－＠]/;
// A spreadsheet would turn a name such as 5/3/1 into a date.
const NUMERIC_PATTERN = /^[\d .,:/%-]+$/;

function needsGuard(text: string): boolean {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text);
}

/** Prefixes text that a spreadsheet would evaluate, so that it stays text. */
export function addFormulaGuard(text: string): string {
  return needsGuard(text) ? GUARD + text : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith(GUARD) && needsGuard(text.slice(1)) ? text.slice(1) : text;
}
