/** The region to which `functions/` deploys, and in which the app calls it. */
export const FUNCTIONS_REGION = 'asia-northeast1';
