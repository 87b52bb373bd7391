import {
  addListener,
  configureStore,
  createListenerMiddleware,
  type StateFromReducersMapObject,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createCatalog, type Catalog } from '../content/catalog';
import { deviceSlice } from './deviceSlice';
import { recordsReducer } from './recordsReducer';
import type { Services } from './services';

const reducers = {
  records: recordsReducer,
  device: deviceSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers> & {
  catalog: Catalog;
};
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ((action: { type: 'listenerMiddleware/add' }) => () => void) &
  ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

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
