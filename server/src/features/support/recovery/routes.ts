import { holderAccess, sessionAccess } from '../../../access/holder-access.ts';
import { RESEND_DELAY_SECONDS } from '../../../access/sms-codes.ts';
import { createPinAttempt, createSessionPinAttempt } from '../../../card/pin.ts';
import { defineRoute } from '../../../http/route.ts';
import { newPinSchema, pinSchema, typedCodeSchema } from '../../../http/schemas.ts';
import { issueRecoveryCode } from '../recovery-code.ts';
import { deviceKeySchema, digitGroupsSchema, type SupportRoutes } from '../schemas.ts';
import { getSessionCard, renewSmsProof, requireSmsProof, sendSmsProofCode } from '../sms-proof.ts';
import { cancelRecoveryRequest } from './cancel-request.ts';
import { openRecoveryRequest } from './open-request.ts';
import { readRecoveryState } from './recovery-state.ts';
import { reopenSignIns } from './reopen-sign-ins.ts';
import { redeemRecoveryCode, redeemRecoveryRequest, resetPin } from './reset-pin.ts';

export const recoveryRoutes: SupportRoutes<
  | 'POST /recovery-code'
  | 'POST /card/reopen-sign-ins'
  | 'POST /recovery/state'
  | 'POST /recovery/sms-code'
  | 'POST /recovery/sms-code/verify'
  | 'POST /recovery/pin'
  | 'POST /recovery/request'
  | 'POST /recovery/request/cancel'
  | 'POST /recovery/request/complete'
> = {
  'POST /recovery-code': defineRoute({
    summary: 'Create a recovery code, which is shown once',
    access: holderAccess,
    body: { pin: pinSchema.required() },
    handle: ({ caller, body }, { runner, config }) =>
      runner.run(
        issueRecoveryCode(caller.cardId, createPinAttempt(body.pin, caller, config), config),
      ),
  }),

  'POST /card/reopen-sign-ins': defineRoute({
    summary: 'Let new devices try the PIN again',
    access: holderAccess,
    body: { pin: pinSchema.required() },
    handle: ({ caller, body }, { runner, config }) =>
      runner.run(reopenSignIns(caller.cardId, createPinAttempt(body.pin, caller, config))),
  }),

  'POST /recovery/state': defineRoute({
    summary: "Read the progress of this device's recovery",
    access: sessionAccess,
    body: { deviceKey: deviceKeySchema },
    handle: ({ caller, body }, services) =>
      readRecoveryState(caller.session, body.deviceKey, services),
  }),

  'POST /recovery/sms-code': defineRoute({
    summary: "Send an SMS code to the card's number",
    access: sessionAccess,
    async handle({ caller, clientAddress }, services) {
      await services.rateLimits.countAddressSms(clientAddress);
      await sendSmsProofCode(caller.session, services);
      return { resendAfterSeconds: RESEND_DELAY_SECONDS };
    },
  }),

  'POST /recovery/sms-code/verify': defineRoute({
    summary: "Prove the card's number again, without signing out",
    access: sessionAccess,
    body: { code: typedCodeSchema.required() },
    async handle({ caller, body }, services) {
      await renewSmsProof(caller.session, body.code, services);
      return {};
    },
  }),

  'POST /recovery/pin': defineRoute({
    summary: 'Reset the PIN with the recovery code',
    access: sessionAccess,
    body: { recoveryCode: digitGroupsSchema, newPin: newPinSchema.required() },
    handle: ({ caller, body }, services) =>
      resetPin(
        body.newPin,
        caller.session,
        (cardId) => redeemRecoveryCode(cardId, body.recoveryCode, services.config),
        services,
      ),
  }),

  'POST /recovery/request': defineRoute({
    summary: 'Ask to reset the PIN through an identity check',
    access: sessionAccess,
    body: { deviceKey: deviceKeySchema },
    async handle({ caller: { session }, body }, services) {
      const card = await getSessionCard(session, services);
      const operation = openRecoveryRequest(card.id, body.deviceKey, session.deviceName);
      return services.runner.run(requireSmsProof(operation, card, session.id));
    },
  }),

  'POST /recovery/request/cancel': defineRoute({
    summary: 'Cancel the open recovery request with the current PIN',
    access: sessionAccess,
    body: { pin: pinSchema.required() },
    async handle({ caller, body }, services) {
      const card = await getSessionCard(caller.session, services);
      const pinAttempt = await createSessionPinAttempt(body.pin, card.id, caller, services);
      return services.runner.run(cancelRecoveryRequest(card.id, pinAttempt));
    },
  }),

  'POST /recovery/request/complete': defineRoute({
    summary: 'Reset the PIN after the identity check and the wait',
    access: sessionAccess,
    body: { deviceKey: deviceKeySchema, newPin: newPinSchema.required() },
    handle: ({ caller, body }, services) =>
      resetPin(
        body.newPin,
        caller.session,
        (cardId) => redeemRecoveryRequest(cardId, body.deviceKey),
        services,
      ),
  }),
};
