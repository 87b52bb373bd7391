import { sumBy } from 'es-toolkit/math/sumBy';

import type { Box, Point, Size } from './geometry';
import { estimateTextSize, wrapText } from './textLayout';
import type { Language, LocalizedText } from '../../domain/language';

const CANVAS_WIDTH = 320;
const PADDING = 16;
const LINE_HEIGHT = 15;
const LABEL_GAP = 4;
const MAX_LINE_COUNT = 3;

type RowItem = Readonly<{ label?: LocalizedText; ratio?: number }>;

type RowOptions = Readonly<{
  language: Language;
  gap: number;
  cellHeight: number;
  maxCellWidth: number;
}>;

type RowLayout<Item> = Readonly<{
  size: Size;
  rowBox: Box;
  cells: readonly Readonly<{ item: Item; box: Box }>[];
  /** The center of each line of text below the cells. Empty if `needsLegend`. */
  labelLines: readonly (Point & Readonly<{ text: string }>)[];
  /** Whether some label does not fit below its cell. */
  needsLegend: boolean;
}>;

function getRatio({ ratio = 1 }: RowItem): number {
  return ratio;
}

/** Centers a row of cells whose widths are proportional to their ratios. */
export function layOutRow<Item extends RowItem>(
  items: readonly Item[],
  { language, gap, cellHeight, maxCellWidth }: RowOptions,
): RowLayout<Item> {
  const totalGap = gap * (items.length - 1);
  const totalCellWidth = Math.min(
    CANVAS_WIDTH - 2 * PADDING - totalGap,
    maxCellWidth * items.length,
  );
  const widthPerRatio = totalCellWidth / sumBy(items, getRatio);
  const left = (CANVAS_WIDTH - totalCellWidth - totalGap) / 2;

  const cells = items.map((item, index) => {
    const x = left + index * gap + sumBy(items.slice(0, index), getRatio) * widthPerRatio;
    const box = { x, y: PADDING, width: getRatio(item) * widthPerRatio, height: cellHeight };
    const maxLabelWidth = box.width + gap - LABEL_GAP;
    const lines = item.label ? wrapText(item.label[language], maxLabelWidth) : [];
    const overflows =
      lines.length > MAX_LINE_COUNT ||
      lines.some((line) => estimateTextSize(line).width > maxLabelWidth);
    return { item, box, lines, overflows };
  });

  const needsLegend = cells.some(({ overflows }) => overflows);
  const labeledCells = needsLegend ? [] : cells;
  const lineCount = Math.max(0, ...labeledCells.map(({ lines }) => lines.length));
  return {
    size: { width: CANVAS_WIDTH, height: cellHeight + 2 * PADDING + lineCount * LINE_HEIGHT },
    rowBox: { x: left, y: PADDING, width: totalCellWidth + totalGap, height: cellHeight },
    cells,
    labelLines: labeledCells.flatMap(({ box, lines }) =>
      lines.map((text, index) => ({
        text,
        x: box.x + box.width / 2,
        y: box.y + box.height + (index + 1) * LINE_HEIGHT,
      })),
    ),
    needsLegend,
  };
}
