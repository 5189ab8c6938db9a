import { useEffect, useState } from 'react';
import { usePurchaseController } from '@/contexts/EntitlementContext';

interface PriceQuery {
  /** Undefined while loading, and null when the store gave no price. */
  price: string | null | undefined;
  reloadPrice(): void;
}

export function usePrice(): PriceQuery {
  const purchases = usePurchaseController();
  const [price, setPrice] = useState<string | null>();
  const isLoading = price === undefined;

  useEffect(() => {
    if (isLoading) purchases.fetchPrice().then(setPrice);
  }, [purchases, isLoading]);

  return { price, reloadPrice: () => setPrice(undefined) };
}
