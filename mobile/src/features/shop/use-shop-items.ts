import type { ShopItem } from '@fuel-card/server/features/shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';

export function useShopItems(): UseQueryResult<ShopItem[]> {
  const { api } = useHolder();
  return useQuery({
    queryKey: ['shop-items'],
    queryFn: async () => (await api.request('GET /shop/items')).items,
  });
}
