import { getApps, onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';

// Under concurrent requests the Firestore emulator can corrupt a gRPC listen stream
// (https://github.com/firebase/firebase-tools/issues/8654). Only the SDK's Node build uses gRPC.

/** Reopens the SDK's streams on every device, without restarting the app's sync. */
export function reopenStreams() {
  for (const firestore of getApps().map((app) => getFirestore(app))) {
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  }
}

/** Skips the minute for which the SDK waits after it detects a corrupt stream. */
export function reopenStreamsOnCorruption() {
  // The SDK also logs every write that the rules refuse.
  setLogLevel('silent');
  onLog(({ message }) => message.includes('RESOURCE_EXHAUSTED') && reopenStreams(), {
    level: 'error',
  });
}
