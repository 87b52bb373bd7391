import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

function renderFirstLaunch() {
  return renderApp({ records: { preferences: {} } });
}

it('leads to Home with one tap', async () => {
  await renderFirstLaunch();

  await pressButton('Start studying');

  expect(screen.getByRole('button', { name: 'Study 10 questions' })).toBeOnTheScreen();
});

it('is not shown again after a relaunch', async () => {
  const app = await renderFirstLaunch();
  await pressButton('Start studying');

  await app.relaunch();

  expect(screen.getByRole('button', { name: 'Study 10 questions' })).toBeOnTheScreen();
});

it('saves the chosen goal and exam date', async () => {
  const app = await renderFirstLaunch();
  await pressControl('radio', '30');
  await pressButton(/^Exam date/);
  await pressControl('radio', /^May 30, 2027/);
  await pressButton('Save');

  await pressButton('Start studying');

  expect(app.readRecords().settings.main).toMatchObject({ dailyGoal: 30, examDate: '2027-05-30' });
});
