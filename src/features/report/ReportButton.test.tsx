import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

async function openReportForm() {
  const app = await renderApp();
  await pressButton('Study 10 questions');
  await pressButton('Report an error');
  return { ...app, listReports: () => Object.values(app.readRecords().reports) };
}

function typeComment(comment: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

it('queues a report that has only a category', async () => {
  const app = await openReportForm();

  await pressControl('radio', 'Typo');
  await pressButton('Send');

  expect(screen.getByText(/^Report queued/)).toBeOnTheScreen();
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

it('disables Send at 501 characters and cuts nothing', async () => {
  await openReportForm();

  typeComment('あ'.repeat(501));

  expect(getSendButton()).toBeDisabled();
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
  jest.spyOn(app.services.keyValueStore, 'set').mockImplementationOnce(() => {
    throw new Error('Storage is full');
  });

  await pressButton('Send');

  expect(app.listReports()).toEqual([]);
  expect(
    screen.getByDisplayValue('The hue is wrong', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
