import type { CreatedPass } from '@fuel-card/server/features/fuel-pass/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHolder, type Holder } from '../../platform/holder.ts';

const SECRET_KEY = 'fuel-passes';
const QUERY_KEY = ['kept-passes'];

/** All that the phone needs to show a pass with no connection. */
export type KeptPass = Required<CreatedPass>;

type PassStores = Pick<Holder, 'secrets' | 'queryClient'>;

async function readKeptPasses({ secrets }: PassStores): Promise<KeptPass[]> {
  return JSON.parse((await secrets.getItem(SECRET_KEY)) ?? '[]') as KeptPass[];
}

/** Replaces the keychain's passes with those of `passes` that have a secret. */
export async function replaceKeptPasses(passes: CreatedPass[], stores: PassStores): Promise<void> {
  const keptPasses = passes.flatMap(({ id, amountUv, createdAt, expiresAt, secret }) =>
    secret ? [{ id, amountUv, createdAt, expiresAt, secret }] : [],
  );
  await stores.secrets.setItem(SECRET_KEY, JSON.stringify(keptPasses));
  await stores.queryClient.cancelQueries({ queryKey: QUERY_KEY });
  stores.queryClient.setQueryData(QUERY_KEY, keptPasses);
}

export async function addKeptPass(pass: CreatedPass, stores: PassStores): Promise<void> {
  if (!pass.secret) return;
  const otherPasses = (await readKeptPasses(stores)).filter(({ id }) => id !== pass.id);
  await replaceKeptPasses([pass, ...otherPasses], stores);
}

/** The passes in the keychain. This query is not persisted, since it holds their secrets. */
export function useKeptPasses(): UseQueryResult<KeptPass[]> {
  const holder = useHolder();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readKeptPasses(holder),
    staleTime: 'static',
  });
}
