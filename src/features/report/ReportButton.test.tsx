import { fireEvent, screen } from '@testing-library/react-native';

import { buildProgressRecords, buildSeenProgress, NOW } from '../../../tests/support/builders';
import { buildMockRecords, ENDS_AT } from '../../../tests/support/mockExamBuilders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import { simulateFullStorage } from '../../../tests/support/storage';
import { stubFirebase, type TestOptions } from '../../../tests/support/testServices';

async function openReportForm(options?: TestOptions) {
  const app = await renderApp(options);
  await pressButton('Study 10 questions');
  await pressButton('Report an error');
  return { ...app, listReports: () => Object.values(app.readRecords().reports) };
}

function typeComment(comment: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
}

async function sendTypoReport() {
  await pressControl('radio', 'Typo');
  await pressButton('Send');
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

it('says that the report is queued in a build with no server', async () => {
  await openReportForm();

  await sendTypoReport();

  expect(screen.getByText(/^Report queued/)).toBeOnTheScreen();
});

it('stores a report that has only a category', async () => {
  const app = await openReportForm();

  await sendTypoReport();

  expect(app.listReports()).toMatchObject([
    { questionId: 'q1-001', category: 'typo', comment: '', sent: false },
  ]);
});

it('stores a comment with no category as other', async () => {
  const app = await openReportForm();

  typeComment(' The hue is wrong ');
  await pressButton('Send');

  expect(app.listReports()).toMatchObject([{ category: 'other', comment: 'The hue is wrong' }]);
});

it('disables Send for a blank comment with no category', async () => {
  await openReportForm();

  typeComment(' \u3000\n');

  expect(getSendButton()).toBeDisabled();
});

it('disables Send at 501 characters', async () => {
  await openReportForm();

  typeComment('あ'.repeat(501));

  expect(getSendButton()).toBeDisabled();
});

it('does not truncate a comment of 501 characters', async () => {
  await openReportForm();

  typeComment('あ'.repeat(501));

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('あ'.repeat(501));
  expect(screen.getByLabelText('Comment')).not.toHaveProp('maxLength');
});

it('enables Send when a conversion shortens the comment to 500 characters', async () => {
  await openReportForm();

  typeComment(`${'あ'.repeat(498)}しきさい`);
  typeComment(`${'あ'.repeat(498)}色彩`);

  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

it('keeps the comment when the learner declines to discard it', async () => {
  await openReportForm();
  typeComment('The hue is wrong');

  await pressButton('Close');
  await pressButton('Keep writing');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('The hue is wrong');
});

it('keeps the comment when the save fails', async () => {
  const app = await openReportForm();
  typeComment('The hue is wrong');
  simulateFullStorage(app.services.keyValueStore);

  await pressButton('Send');

  expect(app.listReports()).toEqual([]);
  expect(
    screen.getByDisplayValue('The hue is wrong', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('says that the report was sent once the server accepts it', async () => {
  await openReportForm({ loadFirebase: stubFirebase({ sendReport: () => Promise.resolve() }) });

  await sendTypoReport();

  expect(screen.getByText('Report sent. Thank you!')).toBeOnTheScreen();
});

it('says that the report is queued when the server does not reply within 4 s', async () => {
  await openReportForm({ loadFirebase: stubFirebase({ sendReport: () => new Promise(() => {}) }) });

  await sendTypoReport();
  await advanceTime(4000);

  expect(screen.getByText(/^Report queued/)).toBeOnTheScreen();
});

describe('outside a quiz', () => {
  async function reportVisibleItem(app: Awaited<ReturnType<typeof renderApp>>) {
    await pressButton('Report an error');
    await sendTypoReport();
    return Object.values(app.readRecords().reports);
  }

  it('reports a card from its back', async () => {
    const app = await renderApp();
    await openTab('Cards');
    await pressButton(/^Color names,/);
    await pressButton('Show answer');

    expect(await reportVisibleItem(app)).toMatchObject([{ questionId: 'c1-001' }]);
  });

  it('reports a question from its detail screen', async () => {
    const app = await renderApp({
      records: buildProgressRecords(buildSeenProgress({ itemId: 'q2-003', dueAt: NOW })),
    });
    await openTab('Review');
    await pressButton('Stem q2-003');

    expect(await reportVisibleItem(app)).toMatchObject([{ questionId: 'q2-003' }]);
  });

  it('reports a question from the mock exam review', async () => {
    const app = await renderApp({
      now: ENDS_AT,
      records: buildMockRecords({ itemIds: ['q3-002'] }),
    });
    await pressButton('Review answers');

    expect(await reportVisibleItem(app)).toMatchObject([{ questionId: 'q3-002' }]);
  });
});
