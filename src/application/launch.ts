import { loadRecords } from '../storage/recordStorage';
import { storageStatusChanged } from './deviceSlice';
import { watchDevice } from './deviceThunks';
import { watchEntitlement } from './purchase/watchEntitlement';
import { recordsChanged } from './recordsReducer';
import { watchReports } from './reports';
import type { Services } from './services';
import type { Unsubscribe } from './services/device';
import { recoverSessions } from './sessionThunks';
import { createAppStore, type AppStore, type AppThunk } from './store';
import { watchSync } from './sync/watchSync';

/** Creates the store and fills it from storage. */
export function loadAppStore(services: Services): AppStore {
  const store = createAppStore(services);
  const result = loadRecords(services.keyValueStore, services.crashReporter.recordError);
  if (result.status === 'newerVersion') {
    store.dispatch(storageStatusChanged('newerVersion'));
    return store;
  }
  store.dispatch(recordsChanged({ changes: result.records, now: services.clock.now() }));
  store.dispatch(recoverSessions());
  return store;
}

/** Starts everything that runs for as long as the app is open. */
export function startWatchers(): AppThunk<Unsubscribe> {
  return (dispatch) => {
    const unsubscribers = [
      dispatch(watchDevice()),
      dispatch(watchSync()),
      dispatch(watchReports()),
      dispatch(watchEntitlement()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
