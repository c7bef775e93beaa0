import { useEffect, useState } from 'react';

import useServices from './useServices';

const STORE_TIMEOUT_MS = 10_000;
const LOADING_RESULT = { status: 'loading', products: [] };
const UNAVAILABLE_RESULT = { status: 'unavailable', products: [] };

/** Loads the store's products. `status` is 'loading', 'loaded' or 'unavailable'. */
export default function useProducts() {
  const { billing } = useServices();
  const [result, setResult] = useState(LOADING_RESULT);
  const isLoading = result === LOADING_RESULT;

  useEffect(() => {
    if (!isLoading) return undefined;
    const timeoutId = setTimeout(() => setResult(UNAVAILABLE_RESULT), STORE_TIMEOUT_MS);
    billing.getProducts().then(
      (products) =>
        setResult(products.length > 0 ? { status: 'loaded', products } : UNAVAILABLE_RESULT),
      () => setResult(UNAVAILABLE_RESULT),
    );
    return () => clearTimeout(timeoutId);
  }, [billing, isLoading]);

  return { ...result, reloadProducts: () => setResult(LOADING_RESULT) };
}
