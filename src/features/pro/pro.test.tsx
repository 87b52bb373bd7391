import { screen } from '@testing-library/react-native';

import { FakeAdSlot } from '../../../dev/fakes/FakeAdSlot';
import { buildSession, buildUsageRecords, NOW, PRO_RECORDS } from '../../../tests/support/builders';
import { openModePicker } from '../../../tests/support/quizSteps';
import { advanceTime, openTab, pressButton, renderApp } from '../../../tests/support/renderApp';
import { stubFirebase } from '../../../tests/support/testServices';
import { ServerUnreachableError } from '../../application/services/sync';

const AD_TEXT = 'No limits, no ads. Pay once.';
const PRO_RESPONSE = { entitlement: PRO_RECORDS.entitlement.main, receiptStatus: 'valid' };
const ALLOWANCE_USED = { records: buildUsageRecords({ newQuestions: 30, freeMockAt: NOW - 1 }) };

function renderWithServer(options = {}, verifyEntitlement = async () => PRO_RESPONSE) {
  return renderApp({
    AdSlot: FakeAdSlot,
    loadFirebase: stubFirebase({ verifyEntitlement }),
    ...options,
  });
}

async function buyWithOutcome(outcome: string) {
  const app = await renderWithServer();
  app.services.billing.setOutcome(outcome);
  await pressButton(AD_TEXT);
  await pressButton('Buy for ¥1,200');
  await advanceTime(3000);
  return app;
}

describe('the Pro screen', () => {
  it.each([
    ['succeed', 'You have Pro'],
    ['refuse', 'Your payment method was declined.'],
    ['timeout', 'The store didn’t respond'],
    ['pending', 'Waiting for approval'],
  ])('for the store outcome %s shows "%s"', async (outcome, text) => {
    await buyWithOutcome(outcome);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each(['refuse', 'pending'])('stays free after the store outcome %s', async (outcome) => {
    const app = await buyWithOutcome(outcome);

    expect(app.readRecords().entitlement).toEqual({});
  });

  it('shows no notice after a cancellation', async () => {
    await buyWithOutcome('cancel');

    expect(screen.queryByText(/^The store|approval|confirm/i)).toBeNull();
  });

  it('enables Buy again after a cancellation', async () => {
    await buyWithOutcome('cancel');

    expect(screen.getByRole('button', { name: 'Buy for ¥1,200' })).toBeEnabled();
  });

  it('says that an unverified purchase is being confirmed', async () => {
    await renderWithServer({}, () => Promise.reject(new ServerUnreachableError('timeout')));
    await pressButton(AD_TEXT);

    await pressButton('Buy for ¥1,200');

    expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
  });

  it('offers no second payment while a purchase is being confirmed', async () => {
    await renderWithServer({}, () => Promise.reject(new ServerUnreachableError('timeout')));
    await pressButton(AD_TEXT);

    await pressButton('Buy for ¥1,200');

    expect(screen.getByRole('button', { name: 'Buy for ¥1,200' })).toBeDisabled();
  });

  it('shows a rejection that arrives on a later attempt', async () => {
    const verifyEntitlement = jest.fn().mockRejectedValue(new ServerUnreachableError('timeout'));
    await renderWithServer({}, verifyEntitlement);
    await pressButton(AD_TEXT);
    await pressButton('Buy for ¥1,200');

    verifyEntitlement.mockResolvedValue({ entitlement: null, receiptStatus: 'invalid' });
    await advanceTime(3000);

    expect(screen.getByText('We couldn’t confirm the purchase')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderWithServer();
    await pressButton(AD_TEXT);

    await pressButton('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('loads an unavailable price on a second attempt', async () => {
    const { billing } = (await renderWithServer()).services;
    billing.setPriceMode('unavailable');
    await pressButton(AD_TEXT);

    billing.setPriceMode('available');
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Buy for ¥1,200' })).toBeEnabled();
  });
});

describe('lifting a limit', () => {
  async function buyProFromOffer(offer: string) {
    await pressButton(offer);
    await pressButton('Buy for ¥1,200');
    await pressButton('Keep studying');
  }

  it('returns from a purchase to the topic that was blocked', async () => {
    await renderWithServer(ALLOWANCE_USED);
    await openModePicker();

    await buyProFromOffer('Unlock everything with Pro');

    expect(screen.getByRole('button', { name: 'Start · 10 questions' })).toBeOnTheScreen();
  });

  it('returns from a purchase to a mock exam that can start', async () => {
    await renderWithServer(ALLOWANCE_USED);
    await openTab('Exam');

    await buyProFromOffer('Take one now with Pro');

    expect(screen.getByRole('button', { name: 'Start mock exam' })).toBeOnTheScreen();
  });

  it('closes the upgrade prompt when Pro is granted while it is open', async () => {
    const { billing } = (await renderWithServer(ALLOWANCE_USED)).services;
    billing.setOutcome('pending');
    await billing.buy();
    await openModePicker();

    billing.approvePendingPurchase();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Start · 10 questions' })).toBeOnTheScreen();
  });
});

describe('the ad banner', () => {
  it('waits for the answer to the tracking prompt', async () => {
    await renderWithServer({ trackingPermission: { request: () => new Promise(() => {}) } });

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });

  it.each([
    ['granted', 'personalized'],
    ['denied', 'non-personalized'],
  ])('with tracking %s is %s', async (status, expected) => {
    await renderWithServer({ trackingPermission: { request: async () => status } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  describe.each([
    ['with Pro', PRO_RECORDS],
    [
      'while a mock exam runs',
      { sessions: { 'session-1': buildSession({ kind: 'mock', endsAt: NOW + 3_600_000 }) } },
    ],
  ])('%s', (_, records) => {
    it('is absent', async () => {
      await renderWithServer({ records, trackingPermission: { request: async () => 'granted' } });

      expect(screen.queryByText(AD_TEXT)).toBeNull();
    });

    it('requests no tracking permission', async () => {
      const request = jest.fn(async () => 'granted');

      await renderWithServer({ records, trackingPermission: { request } });

      expect(request).not.toHaveBeenCalled();
    });
  });

  it('disappears as soon as Pro is granted', async () => {
    const { billing } = (await buyWithOutcome('pending')).services;
    await pressButton('Close');

    billing.approvePendingPurchase();
    await advanceTime(1000);

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });

  it('is absent beside a question', async () => {
    await renderWithServer();

    await pressButton('Study 10 questions');

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });
});
