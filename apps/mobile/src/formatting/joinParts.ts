import { NO_BREAK_SPACE } from './numberFormatters';

/** Joins the non-empty parts of a caption. A line never starts with the separator. */
export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

export function joinNames(rows: readonly { name: string }[]): string {
  return joinParts(rows.map(row => row.name));
}
