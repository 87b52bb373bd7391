import { HUE_FAMILY_PATTERN } from './colorNotation';

const NO_BREAK_SPACE = '\u00A0';
/** The space between the hue and the value/chroma of a Munsell notation. */
const MUNSELL_SPACE_PATTERN = new RegExp(
  String.raw`(?<=\d(?:${HUE_FAMILY_PATTERN})) (?=[\d.]+/\d)`,
  'g',
);
const UNIT_SPACE_PATTERN = /(?<=\d) (?=(?:nm|K|lx)\b)/g;

/** Prevents a line break inside a Munsell notation ("5R 4/14") or a quantity ("780 nm"). */
export function applyNoBreakSpaces(text: string): string {
  return text
    .replace(MUNSELL_SPACE_PATTERN, NO_BREAK_SPACE)
    .replace(UNIT_SPACE_PATTERN, NO_BREAK_SPACE);
}
