import { getChoiceColumnCount } from './choiceLayout';

it.each([
  { label: '14:BG', width: 390, fontScale: 1, expected: 2 },
  { label: '色相対比効果', width: 390, fontScale: 1, expected: 2 },
  { label: '色相対比効果', width: 320, fontScale: 1, expected: 1 },
  { label: '色相対比効果', width: 390, fontScale: 2, expected: 1 },
  { label: 'プルキンエ現象', width: 390, fontScale: 1, expected: 1 },
  { label: 'x'.repeat(60), width: 320, fontScale: 2, expected: 1 },
  { label: 'x'.repeat(30), width: 1024, fontScale: 1, expected: 1 },
])(
  'uses $expected columns for $label at width $width and font scale $fontScale',
  ({ label, expected, ...viewport }) => {
    expect(getChoiceColumnCount(['1', '2', '3', label], viewport)).toBe(expected);
  },
);
