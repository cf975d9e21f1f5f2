export type NameError =
  | { type: 'empty' }
  | { type: 'tooLong'; maxLength: number }
  | { type: 'duplicate'; existingName: string };

/** Soft hyphens, zero-width spaces and direction marks, which pasted text often contains. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** The form in which a name is stored. */
export function cleanName(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are the same name if their keys are equal. */
export function getNameKey(name: string): string {
  // Upper case, because it also equates "ß" with "SS" and both forms of the Greek sigma.
  // Case mapping can decompose a letter, so the result is normalised again.
  return cleanName(name).normalize('NFKC').toLowerCase().toUpperCase().normalize('NFC');
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function findByName<Row extends { name: string }>(
  rows: readonly Row[],
  name: string,
): Row | undefined {
  const nameKey = getNameKey(name);
  return rows.find(row => getNameKey(row.name) === nameKey);
}

/** `siblings` are the other rows in the scope within which the name must be unique. */
export function validateName(
  text: string,
  maxLength: number,
  siblings: readonly { name: string }[],
): NameError | null {
  const name = cleanName(text);
  if (name === '') return { type: 'empty' };
  if (countCharacters(name) > maxLength) return { type: 'tooLong', maxLength };
  const duplicate = findByName(siblings, name);
  return duplicate ? { type: 'duplicate', existingName: duplicate.name } : null;
}

/** Like `getNameKey`, but also without accents. */
export function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function splitSearchWords(text: string): string[] {
  return getSearchKey(text).split(/[ -]/);
}

/** The rows whose name contains every word of `query`; first those that start with it. */
export function searchByName<Row extends { name: string }>(
  rows: readonly Row[],
  query: string,
): Row[] {
  // Without separators and a plural "s", "pullups" finds "Pull-up".
  const queryWords = splitSearchWords(query).map(word => word.replace(/(...)S$/, '$1'));
  const prefixMatches: Row[] = [];
  const otherMatches: Row[] = [];
  for (const row of rows) {
    const nameKey = splitSearchWords(row.name).join('');
    if (nameKey.startsWith(queryWords.join(''))) prefixMatches.push(row);
    else if (queryWords.every(word => nameKey.includes(word))) otherMatches.push(row);
  }
  return [...prefixMatches, ...otherMatches];
}
