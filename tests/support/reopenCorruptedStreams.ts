import { getApps, onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';

/**
 * Under concurrent writes the Firestore emulator can corrupt a gRPC listen stream, after which the
 * SDK waits a minute (https://github.com/firebase/firebase-tools/issues/8654). This skips the wait.
 */
export function reopenCorruptedStreams() {
  // The SDK also logs every write that the rules refuse.
  setLogLevel('silent');
  onLog(
    ({ message }) => {
      if (!message.includes('RESOURCE_EXHAUSTED')) return;
      for (const firestore of getApps().map((app) => getFirestore(app))) {
        void disableNetwork(firestore);
        void enableNetwork(firestore);
      }
    },
    { level: 'error' },
  );
}
