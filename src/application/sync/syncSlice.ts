import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordChanges } from '../../storage/collections';
import { recordsChanged } from '../recordsReducer';

export type SyncPhase = 'notConfigured' | 'noAccount' | 'syncing' | 'synced' | 'failed';

/** The part of sync that lasts for one launch. The `syncState` record holds the rest. */
type SyncSliceState = {
  phase: SyncPhase;
  /** `null` before the first sign-in of this launch. */
  uid: string | null;
  /** The highest priority among the edits since the last push began. */
  pushPriority: 'none' | 'low' | 'high';
  consecutiveFailureCount: number;
  /** The records whose rejection by the rules has been reported. */
  reportedRecordKeys: string[];
};

const initialState: SyncSliceState = {
  phase: 'syncing',
  uid: null,
  pushPriority: 'none',
  consecutiveFailureCount: 0,
  reportedRecordKeys: [],
};

/** True for a step of an open session or a reveal. The next one rewrites the same records. */
function isStudyStep({ sessions, progress, usage }: RecordChanges): boolean {
  if (sessions) return Object.values(sessions).some((session) => session?.state === 'active');
  return progress !== undefined && usage !== undefined;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Dispatched on the first sign-in of a launch and whenever a sign-in yields another user. */
    uidChanged(state, action: PayloadAction<string>) {
      state.uid = action.payload;
    },
    syncPhaseChanged(state, action: PayloadAction<SyncPhase>) {
      state.phase = action.payload;
    },
    syncRestarted(state) {
      if (state.phase === 'synced') state.phase = 'syncing';
    },
    pushStarted(state) {
      state.phase = 'syncing';
      state.pushPriority = 'none';
    },
    /** Restarts the backoff, so that occasional timeouts of a long upload do not accumulate. */
    pushAccepted(state) {
      state.consecutiveFailureCount = 0;
    },
    rejectionsReported(state, action: PayloadAction<string[]>) {
      state.reportedRecordKeys = state.reportedRecordKeys.concat(action.payload);
    },
    syncSucceeded(state) {
      state.phase = 'synced';
      state.consecutiveFailureCount = 0;
    },
    syncFailed(state) {
      state.phase = 'failed';
      state.consecutiveFailureCount += 1;
    },
  },
  extraReducers(builder) {
    builder.addCase(recordsChanged, (state, { payload: { changes } }) => {
      const queuesUpload = Object.values(changes.unpushed ?? {}).includes(true);
      if (!queuesUpload || state.pushPriority === 'high') return;
      state.pushPriority = isStudyStep(changes) ? 'low' : 'high';
    });
  },
  selectors: {
    selectUid: (state) => state.uid,
    selectSyncPhase: (state) => state.phase,
    selectPushPriority: (state) => state.pushPriority,
    selectReportedRecordKeys: (state) => state.reportedRecordKeys,
    selectSyncFailureCount: (state) => state.consecutiveFailureCount,
  },
});

export const {
  uidChanged,
  syncPhaseChanged,
  syncRestarted,
  pushStarted,
  pushAccepted,
  rejectionsReported,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;
export const {
  selectUid,
  selectSyncPhase,
  selectPushPriority,
  selectReportedRecordKeys,
  selectSyncFailureCount,
} = syncSlice.selectors;
