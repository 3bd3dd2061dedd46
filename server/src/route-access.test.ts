import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { createHolder, createSmsSession } from '../testing/fixtures.ts';
import { createTerminal } from '../testing/fuel-fixtures.ts';
import { createStaff } from '../testing/staff-fixtures.ts';
import { useTestServer } from '../testing/test-server.ts';
import { routeTable } from './app.ts';

const server = useTestServer();

const CLIENT_FACTORIES = {
  anonymous: () => server.anonymous,
  sms_session: async () => createSmsSession(server, (await createHolder(server)).phone),
  holder: () => createHolder(server),
  terminal: () => createTerminal(server),
  staff_admin: () => createStaff(server, 'admin'),
  staff_finance: () => createStaff(server, 'finance'),
  staff_support: () => createStaff(server, 'support'),
};

const EVERYONE = Object.keys(CLIENT_FACTORIES);
const ANY_SESSION = ['sms_session', 'holder'];
const FINANCE = ['staff_admin', 'staff_finance'];
const SUPPORT = ['staff_admin', 'staff_support'];
const ANY_STAFF = [...FINANCE, 'staff_support'];

/** Who may call what, stated apart from the routes themselves. The first match counts. */
const POLICY = [
  [/^GET \/(health|openapi\.json|network|pictures\/:id)$/, EVERYONE],
  [/^POST \/(auth\/otp|auth\/verify|terminal\/pair)$/, EVERYONE],
  [/^POST \/staff\/(session|enrolment\/start|enrolment\/complete)$/, EVERYONE],
  [/ \/webhooks\/mobile-money$/, EVERYONE],
  [/^POST \/(profile|pin|pin\/verify|auth\/sign-out)$/, ANY_SESSION],
  [/^POST \/card\/freeze-by-code$/, EVERYONE],
  [/^POST \/recovery\//, ANY_SESSION],
  [/^POST \/operations\/:key\/resolve$/, ['holder', 'terminal', ...ANY_STAFF]],
  [/ \/terminal\//, ['terminal']],
  [/ \/staff\/session$/, ANY_STAFF],
  [/^GET \/staff\/(stations|operators|approvals|review-items)(\/:id)?$/, ANY_STAFF],
  [
    /^POST \/staff\/(card-lookups|approval-rejections\/:id|approvals\/(adjustment|review))$/,
    ANY_STAFF,
  ],
  [/^POST \/staff\/approvals\/(order-cancellation|transfer-reversal)$/, SUPPORT],
  [/ \/staff\/(holder|recovery-requests|top-up)/, SUPPORT],
  [
    / \/staff\/(approvals|review-items|statement|station-dues|trial-balance|refunds|dashboard)/,
    FINANCE,
  ],
  [/ \/staff\/orders/, SUPPORT],
  [/ \/staff\//, ['staff_admin']],
  [/ \//, ['holder']],
];

const getAllowedCallers = (route) => POLICY.find(([pattern]) => pattern.test(route))[1];

test.each(EVERYONE)(
  'every route that is not open to the caller %s refuses it',
  async (callerKind) => {
    const client = await CLIENT_FACTORIES[callerKind]();
    const admittedRoutes = [];
    for (const route of Object.keys(routeTable)) {
      if (getAllowedCallers(route).includes(callerKind)) continue;
      const [method, path] = route.split(' ');
      const { body } = await client.send(method, path.replace(/:\w+/g, randomUUID()));
      if (!['unauthenticated', 'pin_required', 'forbidden'].includes(body.code))
        admittedRoutes.push(route);
    }
    expect(admittedRoutes).toEqual([]);
  },
);

test('every route declares the callers of the policy', () => {
  const differingRoutes = Object.entries(routeTable).filter(([route, { access }]) => {
    const declaredCallers = access.callerKinds.includes('anonymous')
      ? EVERYONE
      : access.callerKinds;
    return declaredCallers.toSorted().join() !== getAllowedCallers(route).toSorted().join();
  });
  expect(differingRoutes.map(([route]) => route)).toEqual([]);
});
