import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsChanged } from './recordsReducer';

type StorageStatus = 'ready' | 'writeFailed' | 'newerVersion';

type DeviceState = {
  /** The time that selectors use. It advances each minute, on foreground and with every save. */
  now: number;
  foreground: boolean;
  /** `null` while the network status is unknown. */
  online: boolean | null;
  storageStatus: StorageStatus;
};

const initialState: DeviceState = {
  now: 0,
  foreground: true,
  online: null,
  storageStatus: 'ready',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    timeChanged(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.foreground = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean | null>) {
      state.online = action.payload;
    },
    storageStatusChanged(state, action: PayloadAction<StorageStatus>) {
      state.storageStatus = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(recordsChanged, (state, action) => {
      state.now = action.payload.now;
    });
  },
  selectors: {
    selectNow: (state) => state.now,
    selectForeground: (state) => state.foreground,
    selectOnline: (state) => state.online,
    selectStorageStatus: (state) => state.storageStatus,
  },
});

export const { timeChanged, foregroundChanged, networkChanged, storageStatusChanged } =
  deviceSlice.actions;
export const { selectNow, selectForeground, selectOnline, selectStorageStatus } =
  deviceSlice.selectors;
