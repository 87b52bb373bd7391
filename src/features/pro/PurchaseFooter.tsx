import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { acquirePro, type PurchaseFailure } from '../../application/purchase/purchaseThunks';
import { selectPendingPurchase } from '../../application/purchase/verification';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Footer } from '../../components/Footer';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTapGuard } from '../../components/useTapGuard';
import type { Entitlement } from '../../domain/entitlement';
import { useTranslation } from '../../locales/hooks';
import type { Price } from './usePrice';

type PurchaseFooterProps = Readonly<{ price: Price; onReloadPrice: () => void }>;

export function PurchaseFooter({ price, onReloadPrice }: PurchaseFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardTap = useTapGuard();
  const pendingStatus = useAppSelector(selectPendingPurchase)?.status;
  const [runningSource, setRunningSource] = useState<Entitlement['source'] | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);

  async function startPurchase(source: Entitlement['source']): Promise<void> {
    setFailure(null);
    setRunningSource(source);
    setFailure(await dispatch(acquirePro(source)));
    setRunningSource(null);
  }

  function renderNotice(): ReactNode {
    if (failure) return <PurchaseNotice {...failure} />;
    if (pendingStatus) return <PurchaseNotice status={pendingStatus} />;
    return price.status === 'unavailable' && <PurchaseNotice status="priceUnavailable" />;
  }

  return (
    <Footer>
      {renderNotice()}
      {price.status === 'unavailable' ? (
        <Button label={t('pro.retry')} onPress={onReloadPrice} />
      ) : (
        <Button
          label={
            price.status === 'loaded'
              ? t('pro.buy', { price: price.text })
              : t('pro.buyWithoutPrice')
          }
          variant={pendingStatus === 'awaitingApproval' ? 'tonal' : 'primary'}
          loading={runningSource === 'store' || price.status === 'loading'}
          disabled={
            price.status === 'loading' ||
            runningSource === 'restore' ||
            pendingStatus === 'unverified'
          }
          onPress={() => guardTap(() => startPurchase('store'))}
        />
      )}
      <Button
        variant="text"
        label={t('pro.restore')}
        loading={runningSource === 'restore'}
        disabled={runningSource === 'store'}
        onPress={() => guardTap(() => startPurchase('restore'))}
      />
    </Footer>
  );
}

type PurchaseNoticeProps = Readonly<{
  status:
    PurchaseFailure['status'] | 'awaitingApproval' | 'unverified' | 'rejected' | 'priceUnavailable';
  /** The store's own text, shown instead of the app's. */
  message?: string | null;
}>;

function PurchaseNotice({ status, message: storeMessage }: PurchaseNoticeProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`pro.notices.${status}.title`);
  const message = storeMessage ?? t(`pro.notices.${status}.message`);
  const waiting = status === 'awaitingApproval' || status === 'unverified';
  useAnnouncement(`${title}. ${message}`);
  return (
    <Callout
      icon={waiting ? Hourglass : TriangleAlert}
      color={waiting ? 'primary' : 'warning'}
      title={title}
      message={message}
    />
  );
}
