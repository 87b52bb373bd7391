import { wcagContrast } from 'culori';

import { figureColors, palettes } from './tokens';

const TEXT_ROLES = ['text', 'secondaryText', 'mutedText', 'primary', 'success', 'warning', 'error'];
const ACCENT_ROLES = ['primary', 'success', 'warning', 'error'];

const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) =>
    ['background', 'surface', 'surfaceInset'].map((background) => [role, background]),
  ),
  ...ACCENT_ROLES.flatMap((role) => [
    [role, `${role}Container`],
    ['text', `${role}Container`],
    ['secondaryText', `${role}Container`],
    ['onPrimary', role],
  ]),
  ['secondaryText', 'track'],
  ['background', 'text'],
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
    expect(
      wcagContrast(palettes[scheme][foreground], palettes[scheme][background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(['text', 'secondaryText'])('has a contrast of 4.5:1 for %s in figures', (role) => {
  expect(wcagContrast(figureColors[role], figureColors.background)).toBeGreaterThanOrEqual(4.5);
});
