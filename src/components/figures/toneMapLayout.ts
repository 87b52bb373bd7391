import { type Box, createCenteredBox } from './geometry';
import type { ToneSymbol } from '../../content/figureTypes';

const NEUTRAL_COLUMN_X = 58;
const MIDDLE_ROW_Y = 106;
const COLUMN_PITCH = 50;
const NEUTRAL_SHAPE = { width: 38, height: 30, cornerRadius: 3, rowPitch: 37 };
const CHROMATIC_SHAPE = { width: 38, height: 38, cornerRadius: 19, rowPitch: 47 };

/** `columnIndex` counts from the neutrals, and `rowOffset` from the middle lightness downward. */
const TONE_POSITIONS: Readonly<
  Record<ToneSymbol, readonly [columnIndex: number, rowOffset: number]>
> = {
  W: [0, -2],
  ltGy: [0, -1],
  mGy: [0, 0],
  dkGy: [0, 1],
  Bk: [0, 2],
  p: [1, -1.5],
  ltg: [1, -0.5],
  g: [1, 0.5],
  dkg: [1, 1.5],
  lt: [2, -1.44],
  sf: [2, -0.48],
  d: [2, 0.48],
  dk: [2, 1.44],
  b: [3, -1],
  s: [3, 0],
  dp: [3, 1],
  v: [4, 0],
};

/** Returns the column of a tone, and its row in that column. Both count from 1 at the top left. */
export function getToneCell(symbol: ToneSymbol): Readonly<{ column: number; row: number }> {
  const [columnIndex, rowOffset] = TONE_POSITIONS[symbol];
  const positionsAbove = Object.values(TONE_POSITIONS).filter(
    ([index, offset]) => index === columnIndex && offset < rowOffset,
  );
  return { column: columnIndex + 1, row: positionsAbove.length + 1 };
}

type ToneShape = Readonly<{ box: Box; cornerRadius: number }>;

/** Returns a rectangle for a neutral and a circle for any other tone, enlarged by `outset`. */
export function getToneShape(symbol: ToneSymbol, outset = 0): ToneShape {
  const [columnIndex, rowOffset] = TONE_POSITIONS[symbol];
  const { width, height, cornerRadius, rowPitch } =
    columnIndex === 0 ? NEUTRAL_SHAPE : CHROMATIC_SHAPE;
  const center = {
    x: NEUTRAL_COLUMN_X + columnIndex * COLUMN_PITCH,
    y: MIDDLE_ROW_Y + rowOffset * rowPitch,
  };
  return {
    box: createCenteredBox(center, { width: width + 2 * outset, height: height + 2 * outset }),
    cornerRadius: cornerRadius + outset,
  };
}
