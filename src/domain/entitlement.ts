export const ENTITLEMENT_SOURCES = ['store', 'restore'] as const;

/** The cached result of the server's verification. The app never decides it. */
export type Entitlement = Readonly<{
  pro: boolean;
  source: (typeof ENTITLEMENT_SOURCES)[number];
  verifiedAt: number;
}>;
