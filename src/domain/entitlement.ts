// The Cloud Function bundles this file, so it may import only packages of functions/package.json.

export const ENTITLEMENT_SOURCES = ['store', 'restore'] as const;

/** The result of the server's verification. The app caches it and never decides it. */
export type Entitlement = Readonly<{
  pro: boolean;
  source: (typeof ENTITLEMENT_SOURCES)[number];
  /** Epoch milliseconds of the latest response from a store. */
  verifiedAt: number;
}>;
