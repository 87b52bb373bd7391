/** The project that the `firebase:dev` script starts. `firebase.dev.json` holds its hosts and ports. */
export const EMULATOR_PROJECT_ID = 'demo-kasane';
