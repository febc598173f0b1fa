import { useEffect, useState } from 'react';

import type { Product } from '@/platform/billing';
import { STORE_TIMEOUT_MS } from '@/services/pro/entitlement.service';

import { usePlatform } from '../useServices';

export type ProductsState =
  { status: 'loading' | 'slow' | 'unreachable' } | { status: 'ready'; products: Product[] };

/** Loads the store's prices. An answer that arrives after the timeout still replaces `slow`. */
export function useProducts() {
  const { billing, device } = usePlatform();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timeoutId = setTimeout(() => setState({ status: 'slow' }), STORE_TIMEOUT_MS);

    async function loadProducts(): Promise<ProductsState> {
      if (!(await device.isConnected())) return { status: 'unreachable' };
      return { status: 'ready', products: await billing.getProducts() };
    }

    void loadProducts()
      .catch((): ProductsState => ({ status: 'unreachable' }))
      .then((nextState) => {
        clearTimeout(timeoutId);
        if (isCurrent) setState(nextState);
      });

    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [billing, device, retryCount]);

  const reloadProducts = () => {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  };

  return { productsState: state, reloadProducts };
}
