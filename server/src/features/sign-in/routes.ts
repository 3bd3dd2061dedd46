import { ACCOUNT_TYPES, MAX_NAME_LENGTH } from '@fuel-card/domain/profile';
import Joi from 'joi';
import { holderAccess, sessionAccess } from '../../access/holder-access.ts';
import { publicAccess } from '../../access/public-access.ts';
import { consumeSmsCode, RESEND_DELAY_SECONDS, sendSmsCode } from '../../access/sms-codes.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  createTextSchema,
  languageSchema,
  nameSchema,
  newPinSchema,
  phoneSchema,
  pinSchema,
  timeZoneSchema,
  typedCodeSchema,
} from '../../http/schemas.ts';
import type { SignInApi } from './contract.ts';
import { createPin } from './create-pin.ts';
import { purgeExpiredSessions, purgeExpiredSmsCodes } from './purge-expired.ts';
import { saveProfile } from './save-profile.ts';
import { createSession, savePushToken } from './sessions.ts';
import { verifyPin } from './verify-pin.ts';

const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH, { isBlankAbsent: true });

const routes: Routes<SignInApi> = {
  'GET /network': defineRoute({
    summary: "Read the network's name, country, currency and time zone",
    access: publicAccess,
    handle: (_, { config }) => config.network,
  }),

  'POST /auth/otp': defineRoute({
    summary: 'Send a sign-in code by SMS',
    access: publicAccess,
    body: { phone: phoneSchema.required(), language: languageSchema },
    async handle({ body, clientAddress }, services) {
      await services.rateLimits.countAddressSms(clientAddress);
      await sendSmsCode(body.phone, body.language ?? 'fr', services);
      return { resendAfterSeconds: RESEND_DELAY_SECONDS };
    },
  }),

  'POST /auth/verify': defineRoute({
    summary: 'Exchange a sign-in code for a session, which the PIN then opens',
    access: publicAccess,
    body: {
      phone: phoneSchema.required(),
      code: typedCodeSchema.required(),
      deviceName: optionalNameSchema,
    },
    async handle({ body }, services) {
      await consumeSmsCode(body.phone, body.code, services);
      return createSession(body.phone, body.deviceName, services);
    },
  }),

  'POST /profile': defineRoute({
    summary: 'Create the account and its card',
    access: sessionAccess,
    body: {
      fullName: nameSchema.required(),
      accountType: Joi.string()
        .valid(...ACCOUNT_TYPES)
        .required(),
      companyName: optionalNameSchema,
      city: nameSchema.required(),
      language: languageSchema.required(),
      timeZone: timeZoneSchema.required(),
    },
    async handle({ caller, body }, services) {
      await saveProfile(caller.session, body, services);
      return {};
    },
  }),

  'POST /pin': defineRoute({
    summary: 'Create the PIN and open the session',
    access: sessionAccess,
    body: { pin: newPinSchema.required() },
    handle: ({ caller, body }, services) => createPin(body.pin, caller, services),
  }),

  'POST /pin/verify': defineRoute({
    summary: 'Prove the PIN and open the session',
    access: sessionAccess,
    body: { pin: pinSchema.required() },
    handle: ({ caller, body }, services) => verifyPin(body.pin, caller, services),
  }),

  'PUT /push-token': defineRoute({
    summary: "Register this device's push token",
    access: holderAccess,
    body: { token: createTextSchema(200).required() },
    async handle({ caller, body }, { database }) {
      await savePushToken(database, caller.session.id, body.token);
      return {};
    },
  }),

  'POST /auth/sign-out': defineRoute({
    summary: 'End this session',
    access: sessionAccess,
    async handle({ caller }, { database, clock }) {
      await database('sessions')
        .where({ id: caller.session.id })
        .update({ revokedAt: clock.now(), pushToken: null });
      return {};
    },
  }),
};

export const signInFeature: Feature = {
  routes,
  dueTasks: [purgeExpiredSessions, purgeExpiredSmsCodes],
};
