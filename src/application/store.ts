import {
  addListener,
  configureStore,
  createListenerMiddleware,
  type Dispatch,
  type ListenerEffectAPI,
  type StateFromReducersMapObject,
  type Store,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { createCatalog, type Catalog } from '../content/catalog';
import { deviceSlice } from './deviceSlice';
import { recordsReducer } from './recordsReducer';
import type { Services } from './services';
import { syncSlice } from './sync/syncSlice';

const reducers = {
  records: recordsReducer,
  device: deviceSlice.reducer,
  sync: syncSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers> & {
  catalog: Catalog;
};
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: Services,
) => Result;
export type AppDispatch = {
  <Result>(thunk: AppThunk<Result>): Result;
  // The listener middleware returns an unsubscribe function for `addAppListener`. This type cannot be
  // inferred from the store, because `AppThunk` and the store's own type both refer to it.
  (action: { type: 'listenerMiddleware/add' }): UnsubscribeListener;
} & Dispatch;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type AppListenerApi = ListenerEffectAPI<RootState, AppDispatch, Services>;

/** Dispatch its result to run an effect after matching actions. That returns the unsubscribe function. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();

export function createAppStore(services: Services): AppStore {
  const catalog = createCatalog(services.content);
  return configureStore({
    reducer: { ...reducers, catalog: () => catalog },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would traverse the whole catalog and every record after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(
        createListenerMiddleware({ extra: services, onError: services.crashReporter.recordError })
          .middleware,
      ),
  });
}
