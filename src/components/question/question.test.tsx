import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';

import { pressButton, renderApp } from '../../../tests/support/renderApp';
import { buildContent, buildQuestion, buildText } from '../../../tests/support/testContent';
import * as haptics from '../haptics';

function queryShownIcons(icon) {
  return screen
    .UNSAFE_queryAllByType(icon)
    .filter((element) => !isHiddenFromAccessibility(element));
}

function buildFigure(caption: string) {
  return {
    kind: 'swatches',
    layout: 'joined',
    colors: [{ color: '#CB2E46' }],
    caption: buildText(caption),
  };
}

async function openQuestion(fields: object, language = 'en') {
  const content = buildContent({ questions: [{ ...buildQuestion(1, 2), ...fields }] });
  await renderApp({ content, getDeviceLanguage: () => language });
  await pressButton(/^(Study 1 question|1問はじめる)$/);
}

describe('color options', () => {
  beforeEach(() =>
    openQuestion({ choiceSwatches: [['#EBC600'], ['#CB2E46'], ['#009D58'], ['#0058A0']] }),
  );

  it('are not named for a screen reader before the answer', () => {
    expect(screen.queryByLabelText(/Key|Distractor/)).toBeNull();
  });

  it('show their names after the answer', async () => {
    await pressButton(/, red, lightness/);

    expect(screen.getByText('Key')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  beforeEach(() =>
    openQuestion({ figure: buildFigure('Stem figure'), explanationFigure: buildFigure('Reason') }),
  );

  it('hide the explanation figure before the answer', () => {
    expect(screen.queryByText('Reason')).toBeNull();
  });

  it('show the explanation figure after the answer', async () => {
    await pressButton(/Key$/);

    expect(screen.getByText('Reason')).toBeOnTheScreen();
  });

  it('open with zoom controls on a tap', async () => {
    await pressButton('Stem figure');

    expect(screen.getByRole('radio', { name: '200%' })).toBeOnTheScreen();
  });
});

describe('a second hue circle in the explanation', () => {
  function buildHueCircle(caption: string, marked: string[]) {
    const hues = ['1', '2', '3'].map((name) => ({ name, color: '#CB2E46' }));
    return {
      kind: 'hueCircle',
      system: 'pccs',
      hues,
      marked,
      labels: 'all',
      caption: buildText(caption),
    };
  }

  it.each([
    ['replaces the first when it has all its marks', ['1', '2'], ['Reason']],
    ['follows the first when it lacks one of its marks', ['2'], ['Stem figure', 'Reason']],
  ])('%s', async (_title, marked, expectedCaptions) => {
    await openQuestion({
      figure: buildHueCircle('Stem figure', ['1']),
      explanationFigure: buildHueCircle('Reason', marked),
    });

    await pressButton(/Key$/);

    const captions = screen.getAllByText(/^(Stem figure|Reason)$/);
    expect(captions.map(({ props }) => props.children)).toEqual(expectedCaptions);
  });
});

it('marks a correct answer in Japanese with a circle and no check mark', async () => {
  await openQuestion({}, 'ja');

  await pressButton(/Key/);

  expect(queryShownIcons(Circle)).toHaveLength(2);
  expect(queryShownIcons(Check)).toHaveLength(0);
});

it('plays a haptic for the grade', async () => {
  const playGradeHaptic = jest.spyOn(haptics, 'playGradeHaptic');
  await openQuestion({});

  await pressButton('I’m not sure');

  expect(playGradeHaptic.mock.calls).toEqual([[false]]);
});
