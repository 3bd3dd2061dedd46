/** An edit that removes one safeguard from the source text that a server process loads. */
export interface Mutation {
  name: string;
  moduleSpecifier: string;
  searchText: string;
  replacementText: string;
  /** The check that must fail without the safeguard. */
  expectedCheck: string;
}

export const MUTATIONS: Mutation[] = [
  {
    name: 'lock',
    moduleSpecifier: '@fuel-card/server/platform/database/select-rows',
    searchText: 'LOCK_CLAUSES[lockMode]',
    replacementText: 'LOCK_CLAUSES.none',
    expectedCheck: 'final-audit',
  },
  {
    name: 'key',
    moduleSpecifier: '@fuel-card/server/operations/run-batch',
    searchText: 'if (!key) return decideOperation',
    replacementText: 'return decideOperation',
    expectedCheck: 'nothing-else-moved',
  },
  {
    name: 'webhook-signature',
    moduleSpecifier: '@fuel-card/dev/stand-ins/webhook-signature',
    searchText: '!areDigestsEqual(',
    replacementText: 'false && !areDigestsEqual(',
    expectedCheck: 'gateway-books',
  },
  {
    name: 'webhook-status-query',
    moduleSpecifier: '@fuel-card/server/features/top-ups/receive-webhook',
    searchText: 'mobileMoney.capabilities(operator).signsCallbacks',
    replacementText: 'true',
    expectedCheck: 'gateway-books',
  },
];

export function getMutation(name: string): Mutation {
  const mutation = MUTATIONS.find((candidate) => candidate.name === name);
  if (mutation) return mutation;
  const names = MUTATIONS.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown safeguard "${name}": expected one of ${names}`);
}
