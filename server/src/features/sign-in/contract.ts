import type { Language } from '@fuel-card/domain/language';
import type { PhoneRegion } from '@fuel-card/domain/phone';
import type { ProfileFields } from '@fuel-card/domain/profile';
import type { EmptyResponse } from '../../http/endpoint.ts';

export type SignInStep = 'profile' | 'create_pin' | 'pin';

export interface Network extends PhoneRegion {
  name: string;
  currency: string;
  timeZone: string;
}

export interface SignInApi {
  'GET /network': { response: Network };
  'POST /auth/otp': {
    body: { phone: string; language?: Language };
    response: { resendAfterSeconds: number };
  };
  'POST /auth/verify': {
    body: { phone: string; code: string; deviceName?: string };
    response: { token: string; next: SignInStep };
  };
  /** Refused with `conflict` and the reason `pin_exists` once the card has a PIN. */
  'POST /profile': { body: ProfileFields; response: EmptyResponse };
  /** Refused with `conflict` and the reason `pin_exists` once the card has a PIN. */
  'POST /pin': { body: { pin: string }; response: EmptyResponse };
  'POST /pin/verify': { body: { pin: string }; response: EmptyResponse };
  'PUT /push-token': { body: { token: string }; response: EmptyResponse };
  'POST /auth/sign-out': { response: EmptyResponse };
}
