import type { Access } from '../http/route.ts';

export const publicAccess: Access = {
  callerKinds: ['anonymous'],
  authenticate: () => Promise.resolve({ id: 'anonymous' }),
};
