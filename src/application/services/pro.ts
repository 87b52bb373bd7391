import type { ComponentType } from 'react';

import type { Billing } from './billing';

export type TrackingStatus = 'granted' | 'denied';

export type TrackingPermission = Readonly<{ request(): Promise<TrackingStatus> }>;

export type AdSlotProps = Readonly<{ personalized: boolean; onOpenPro: () => void }>;

/** The purchase of Pro, and the ads that it removes. */
export type ProServices = Readonly<{
  billing: Billing;
  trackingPermission: TrackingPermission;
  AdSlot: ComponentType<AdSlotProps>;
}>;
