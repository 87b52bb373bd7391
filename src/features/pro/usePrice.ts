import { useEffect, useState } from 'react';

import { useServices } from '../../application/hooks';

export type Price =
  Readonly<{ status: 'loading' | 'unavailable' }> | Readonly<{ status: 'loaded'; text: string }>;

export function usePrice(): Readonly<{ price: Price; reloadPrice: () => void }> {
  const { billing, crashReporter } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  useEffect(() => {
    if (price.status !== 'loading') return;
    void billing
      .getPrice()
      .catch(crashReporter.recordError)
      .then((text) => setPrice(text ? { status: 'loaded', text } : { status: 'unavailable' }));
  }, [billing, crashReporter, price.status]);
  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
