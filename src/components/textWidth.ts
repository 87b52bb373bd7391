import { sumBy } from 'es-toolkit/math/sumBy';

function estimateCharacterWidth(character: string): number {
  if (/[\s.,:;'’()/Iijlftr-]/.test(character)) return 0.35;
  if (/[MWmw%]/.test(character)) return 0.95;
  if (/[A-Z]/.test(character)) return 0.68;
  if (/[ -~]/.test(character)) return 0.6;
  return 1;
}

/** Returns the approximate width of one line of `text` in Noto Sans JP Bold, in em. */
export function estimateTextWidthEm(text: string): number {
  return sumBy([...text], estimateCharacterWidth);
}
