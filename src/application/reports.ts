import { createAction } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit/function/noop';

import type { ErrorReport } from '../domain/errorReport';
import { getReportFields, type ReportDraft } from '../domain/reportDraft';
import { selectOnline } from './deviceSlice';
import { saveRecordsLocally } from './recordThunks';
import { hasNetworkChangedOrAppResumed, recordUnexpectedError, retryWhileOnline } from './retry';
import type { Unsubscribe } from './services/device';
import { addAppListener, type AppThunk, type RootState } from './store';
import { signIn } from './sync/identity';

/** A report that the server has not accepted within this time is announced as queued. */
const DELIVERY_TIMEOUT_MS = 4000;

const deliveryRequested = createAction('reports/deliveryRequested');

function selectQueuedReports(state: RootState): ErrorReport[] {
  return [...state.records.reports.values()].filter(({ sent }) => !sent);
}

/** Saves a report on a question or card for delivery. Returns its id, or `null` if the save fails. */
export function queueReport(itemId: string, draft: ReportDraft): AppThunk<string | null> {
  return (dispatch, getState, { createId, clock, appVersion }) => {
    const report: ErrorReport = {
      id: createId(),
      questionId: itemId,
      ...getReportFields(draft),
      contentVersion: getState().catalog.contentVersion,
      appVersion,
      createdAt: clock.now(),
      sent: false,
    };
    if (!dispatch(saveRecordsLocally({ reports: { [report.id]: report } }))) return null;
    dispatch(deliveryRequested());
    return report.id;
  };
}

/** Call right after `queueReport`. Resolves at once when there is no connection. */
export function waitForDelivery(reportId: string): AppThunk<Promise<'sent' | 'queued'>> {
  return async (dispatch, getState, { loadFirebase }) => {
    if (!loadFirebase || !selectOnline(getState())) return 'queued';
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolveOutcome('queued'), DELIVERY_TIMEOUT_MS);
      const removeListener = dispatch(
        addAppListener({
          predicate: (_action, state) => state.records.reports.get(reportId)?.sent === true,
          effect: () => resolveOutcome('sent'),
        }),
      );

      function resolveOutcome(outcome: 'sent' | 'queued'): void {
        clearTimeout(timer);
        removeListener();
        resolve(outcome);
      }
    });
  };
}

/**
 * Sends the reports concurrently, so that a refused one does not block the others. Resolves to true
 * when the queue is empty.
 */
function sendQueuedReports(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      const client = await dispatch(signIn());
      await Promise.all(
        selectQueuedReports(getState()).map(async (report) => {
          await client.sendReport(report);
          dispatch(saveRecordsLocally({ reports: { [report.id]: { ...report, sent: true } } }));
        }),
      );
    } catch (error) {
      dispatch(recordUnexpectedError(error));
    }
    return selectQueuedReports(getState()).length === 0;
  };
}

/** Delivers queued reports at launch, on reconnect and after each new one, with sync on or off. */
export function watchReports(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { loadFirebase }) => {
    if (!loadFirebase) return noop;
    const removeListener = dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          deliveryRequested.match(action) || hasNetworkChangedOrAppResumed(state, previousState),
        async effect(_action, api) {
          api.cancelActiveListeners();
          if (selectQueuedReports(api.getState()).length === 0) return;
          await retryWhileOnline(api, () => dispatch(sendQueuedReports()));
        },
      }),
    );
    dispatch(deliveryRequested());
    return () => removeListener({ cancelActive: true });
  };
}
