import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PRO_RECORDS } from '../../../tests/support/builders';
import { answerQuestion, getStem } from '../../../tests/support/quizSteps';
import {
  pressButton,
  pressControl,
  renderApp,
  renderSettings,
} from '../../../tests/support/renderApp';
import { buildContent } from '../../../tests/support/testContent';
import type { TestOptions } from '../../../tests/support/testServices';

async function chooseOption(rowName: RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

describe('a changed setting', () => {
  it('shows the daily goal on Home at once', async () => {
    await renderSettings();

    await chooseOption(/^Daily goal/, /^50 a day/);
    await pressButton('Back');

    expect(screen.getByText('0 / 50')).toBeOnTheScreen();
  });

  it('applies the appearance at once', async () => {
    await renderSettings();

    await chooseOption(/^Appearance/, 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F3F8' });
  });

  it('applies the language at once', async () => {
    await renderSettings();

    await chooseOption(/^Language/, '日本語');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const app = await renderSettings();
    await chooseOption(/^Daily goal/, /^50 a day/);
    await chooseOption(/^Exam date/, /^May 30, 2027/);
    await pressButton('Save');
    await chooseOption(/^Appearance/, 'Dark');
    await chooseOption(/^Language/, '日本語');

    await app.relaunch();
    await pressButton('設定');

    for (const value of ['50問', '5月30日', 'ダーク', '日本語']) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });
});

describe('a language change in the middle of a session', () => {
  function findKeyIndex(keyText: string) {
    return screen
      .getAllByTestId(/^answer-option-/)
      .findIndex((option) => within(option).queryByText(keyText));
  }

  async function resumeInJapanese() {
    await pressButton('Close');
    await pressButton('Settings');
    await chooseOption(/^Language/, '日本語');
    await pressButton('戻る');
    await pressButton(/^続きから・/);
  }

  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp();
    await pressButton('Study 10 questions');
    await answerQuestion();
  });

  it('keeps the question', async () => {
    await resumeInJapanese();

    expect(getStem()).toHaveTextContent('Stem q1-002 (ja)');
  });

  it('keeps the order of the choices', async () => {
    const keyIndex = findKeyIndex('Key');

    await resumeInJapanese();

    expect(screen.getByTestId(`answer-option-${keyIndex}`)).toHaveTextContent(/Key \(ja\)$/);
  });

  it('keeps the answers given so far', async () => {
    await resumeInJapanese();

    expect(Object.values(app.readRecords().sessions)).toMatchObject([
      { answers: [{ itemId: 'q1-001', correct: true }] },
    ]);
  });
});

it.each([
  ['No limits, no ads. Pay once.', {}],
  ['Purchased. Thank you!', PRO_RECORDS],
])('shows "%s" in the Pro row', async (expectedText, records) => {
  await renderSettings({ records });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the content version', async () => {
  await renderSettings({ content: buildContent({ contentVersion: 47 }) });

  expect(screen.getByText('47')).toBeOnTheScreen();
});

it('shows the app version', async () => {
  await renderSettings({ appVersion: '4.5.6' });

  expect(screen.getByText('4.5.6')).toBeOnTheScreen();
});

describe('About', () => {
  const POLICY_URL = 'https://example.com/privacy';

  async function renderAbout(options?: TestOptions) {
    await renderSettings(options);
    await pressButton('About and privacy');
  }

  it.each([
    /東京商工会議所.*not affiliated/,
    /No subject expert has reviewed/,
    /^Screen colors are approximate$/,
  ])('states %s', async (statement) => {
    await renderAbout();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  it('has no privacy policy link without a URL', async () => {
    await renderAbout();

    expect(screen.queryByText('Privacy policy')).toBeNull();
  });

  it('opens the privacy policy', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderAbout({ privacyPolicyUrl: POLICY_URL });

    await pressButton('Privacy policy');

    expect(openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });

  it('shows the URL when no browser opens it', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for the URL'));
    await renderAbout({ privacyPolicyUrl: POLICY_URL });

    await pressButton('Privacy policy');

    expect(screen.getByText('Could not open https://example.com/privacy')).toBeOnTheScreen();
  });

  it('leads to the full text of the font license', async () => {
    await renderAbout();

    await pressButton('Open-source licenses');
    await pressButton('SIL Open Font License 1.1');

    expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
