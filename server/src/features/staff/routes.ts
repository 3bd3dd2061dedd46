import { pick } from 'es-toolkit';
import Joi from 'joi';
import { DateTime } from 'luxon';
import { publicAccess } from '../../access/public-access.ts';
import { adminAccess, staffAccess } from '../../access/staff-access.ts';
import type { Feature } from '../../feature.ts';
import { createPageQuerySchema, readItem, readPage } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { nameSchema, typedCodeSchema, uuidSchema } from '../../http/schemas.ts';
import type { StaffApi, StaffLogEntry, StaffMember } from './contract.ts';
import { completeEnrolment, startEnrolment } from './enrol.ts';
import { inviteMember, resetMemberAccess, selectMembers, updateMember } from './members.ts';
import { readLog } from './read-log.ts';
import { emailSchema, newPasswordSchema, passwordSchema, roleSchema } from './schemas.ts';
import { purgeExpiredStaffSessions, signIn } from './sign-in.ts';

const routes: Routes<StaffApi> = {
  'POST /staff/session': defineRoute({
    summary: 'Sign a staff member in with a password and a TOTP code',
    access: publicAccess,
    body: {
      email: emailSchema.required(),
      password: passwordSchema.required(),
      code: typedCodeSchema.required(),
    },
    handle: async ({ body }, services) => ({ token: await signIn(body, services) }),
  }),

  'GET /staff/session': defineRoute({
    summary: "Read the signed-in staff member and the network's settings",
    access: staffAccess,
    handle: ({ caller }, { config: { network }, clock }) => ({
      member: pick(caller, ['id', 'email', 'fullName', 'role']),
      network: pick(network, ['name', 'country', 'currency', 'timeZone']),
      today: DateTime.fromJSDate(clock.now(), { zone: network.timeZone }).toFormat('yyyy-MM-dd'),
    }),
  }),

  'DELETE /staff/session': defineRoute({
    summary: 'Sign the staff member out',
    access: staffAccess,
    async handle({ caller }, { database }) {
      await database('staffSessions').where({ id: caller.sessionId }).delete();
      return {};
    },
  }),

  'POST /staff/enrolment/start': defineRoute({
    summary: 'Exchange an enrolment token for a new TOTP secret',
    access: publicAccess,
    body: { enrolmentToken: typedCodeSchema.required() },
    handle: ({ body }, services) => startEnrolment(body.enrolmentToken, services),
  }),

  'POST /staff/enrolment/complete': defineRoute({
    summary: 'Prove the authenticator app, set the password and sign in',
    access: publicAccess,
    body: {
      enrolmentToken: typedCodeSchema.required(),
      password: newPasswordSchema.required(),
      code: typedCodeSchema.required(),
    },
    handle: async ({ body }, services) => ({ token: await completeEnrolment(body, services) }),
  }),

  'GET /staff/members': defineRoute({
    summary: 'List the staff',
    access: adminAccess,
    query: {
      ...createPageQuerySchema(['fullName', 'email', 'role', 'status', 'lastSignInAt']),
      role: roleSchema,
    },
    handle: ({ query }, services) =>
      readPage<StaffMember>(services.database, selectMembers(services), query, {
        searchFields: ['fullName', 'email'],
        filters: { role: query.role },
      }),
  }),

  'GET /staff/members/:id': defineRoute({
    summary: 'Read a staff member',
    access: adminAccess,
    handle: ({ params }, services) =>
      readItem<StaffMember>(services.database, selectMembers(services), params.id),
  }),

  'POST /staff/members': defineRoute({
    summary: 'Invite a staff member',
    access: adminAccess,
    body: {
      email: emailSchema.required(),
      fullName: nameSchema.required(),
      role: roleSchema.required(),
    },
    handle: ({ caller, body }, services) => inviteMember(caller.id, body, services),
  }),

  'PATCH /staff/members/:id': defineRoute({
    summary: "Change a staff member's name or role, or deactivate the member",
    access: adminAccess,
    body: { fullName: nameSchema, role: roleSchema, active: Joi.boolean() },
    async handle({ caller, params, body }, services) {
      await updateMember(caller.id, params.id, body, services);
      return readItem<StaffMember>(services.database, selectMembers(services), params.id);
    },
  }),

  'POST /staff/members/:id/reset': defineRoute({
    summary: "Erase a staff member's credentials and sessions, and issue an enrolment token",
    access: adminAccess,
    handle: ({ caller, params }, services) => resetMemberAccess(caller.id, params.id, services),
  }),

  'GET /staff/log': defineRoute({
    summary: 'List who changed what, and who looked at which holder',
    access: adminAccess,
    query: {
      ...createPageQuerySchema(['sequence'], 'DESC'),
      staffId: uuidSchema,
      action: Joi.string().token().max(60),
      cardId: uuidSchema,
    },
    handle: ({ query }, { database }) => readLog(database, query),
  }),

  'GET /staff/log-actions': defineRoute({
    summary: 'List the actions that occur in the log',
    access: adminAccess,
    handle: async (_, { database }) => ({
      items: await database<StaffLogEntry>('staffLog').groupBy('action').pluck('action'),
    }),
  }),
};

export const staffFeature: Feature = { routes, dueTasks: [purgeExpiredStaffSessions] };
