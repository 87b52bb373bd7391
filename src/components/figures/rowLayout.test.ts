import { layOutRow } from './rowLayout';

const OPTIONS = { language: 'en', gap: 0, cellHeight: 72, maxCellWidth: 120 } as const;
const label = { ja: 'アクセントカラー', en: 'Accent color' };

it('divides the width by ratio', () => {
  const { cells } = layOutRow([{ ratio: 6 }, { ratio: 2 }, { ratio: 1 }], OPTIONS);

  expect(cells.map(({ box }) => box.width)).toEqual([192, 64, 32]);
});

it('centers a row that is narrower than the canvas', () => {
  expect(layOutRow([{}], OPTIONS).cells[0]?.box).toMatchObject({ x: 100, width: 120 });
});

it('wraps a label to the width of its cell', () => {
  const { labelLines } = layOutRow([{ label }, {}, {}, {}, {}], OPTIONS);

  expect(labelLines.map(({ text }) => text)).toEqual(['Accent', 'color']);
});

it('does not wrap a label at a no-break space', () => {
  const item = { label: { ja: '夏', en: 'Summer 5GY\u00A04/4' } };

  const { labelLines } = layOutRow([item, {}, {}], OPTIONS);

  expect(labelLines.map(({ text }) => text)).toEqual(['Summer', '5GY\u00A04/4']);
});

it('moves the labels to a legend when one does not fit', () => {
  const layout = layOutRow(
    [
      { ratio: 95, label },
      { ratio: 5, label },
    ],
    OPTIONS,
  );

  expect(layout).toMatchObject({ needsLegend: true, labelLines: [] });
});
