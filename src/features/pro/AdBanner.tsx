import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { selectForeground } from '../../application/deviceSlice';
import { useAppSelector, useServices } from '../../application/hooks';
import { selectRunningMockSession } from '../../application/selectors/mockExam';
import { selectIsPro } from '../../application/selectors/records';
import type { TrackingStatus } from '../../application/services/pro';

export function AdBanner(): ReactNode {
  const navigation = useNavigation();
  const { AdSlot, trackingPermission, crashReporter } = useServices();
  const foreground = useAppSelector(selectForeground);
  const showsAds = useAppSelector(
    (state) => !selectIsPro(state) && !selectRunningMockSession(state),
  );
  const [trackingStatus, setTrackingStatus] = useState<TrackingStatus | null>(null);

  // The system prompts once. Later requests return the status, which its settings can change.
  useEffect(() => {
    if (showsAds && foreground)
      trackingPermission.request().then(setTrackingStatus, crashReporter.recordError);
  }, [crashReporter, foreground, showsAds, trackingPermission]);

  if (!showsAds || trackingStatus === null) return null;
  return (
    <AdSlot
      personalized={trackingStatus === 'granted'}
      onOpenPro={() => navigation.navigate('Pro')}
    />
  );
}
