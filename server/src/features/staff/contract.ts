import type { CountryCode } from '@fuel-card/domain/phone';
import type { StaffRole } from '@fuel-card/domain/staff';
import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';
import type { Page, PageQuery } from '../../http/page.ts';

export interface StaffIdentity {
  email: string;
  fullName: string;
  role: StaffRole;
}

export interface StaffSession {
  member: StaffIdentity & { id: string };
  network: { name: string; country: CountryCode; currency: string; timeZone: string };
  /** The server's date in the network's time zone, as `2027-01-31`. */
  today: string;
}

export interface StaffCredentials {
  email: string;
  password: string;
  /** From the authenticator app. */
  code: string;
}

export interface StaffMember extends StaffIdentity {
  id: string;
  active: boolean;
  status: 'invited' | 'enrolled' | 'locked' | 'deactivated';
  lastSignInAt: string | null;
}

export type StaffMemberChanges = Partial<Pick<StaffMember, 'fullName' | 'role' | 'active'>>;

/** Readable once: only the token's hash is stored. */
export interface Invitation {
  enrolmentToken: string;
  expiresAt: string;
}

export interface Enrolment {
  email: string;
  totpSecret: string;
  totpUri: string;
}

export interface EnrolmentCompletion {
  enrolmentToken: string;
  password: string;
  code: string;
}

export interface StaffLogEntry {
  id: string;
  staffId: string | null;
  staffName: string | null;
  action: string;
  subjectId: string | null;
  subjectName: string | null;
  cardId: string | null;
  holderName: string | null;
  details: Record<string, unknown>;
  createdAt: string;
}

export interface StaffLogQuery extends PageQuery {
  staffId?: string;
  action?: string;
  cardId?: string;
}

export interface StaffApi {
  'POST /staff/session': { body: StaffCredentials; response: { token: string } };
  'GET /staff/session': { response: StaffSession };
  'DELETE /staff/session': { response: EmptyResponse };
  'POST /staff/enrolment/start': { body: { enrolmentToken: string }; response: Enrolment };
  'POST /staff/enrolment/complete': { body: EnrolmentCompletion; response: { token: string } };
  'GET /staff/members': { query: PageQuery & { role?: StaffRole }; response: Page<StaffMember> };
  'GET /staff/members/:id': { params: IdParams; response: StaffMember };
  'POST /staff/members': { body: StaffIdentity; response: Invitation & { id: string } };
  'PATCH /staff/members/:id': { params: IdParams; body: StaffMemberChanges; response: StaffMember };
  'POST /staff/members/:id/reset': { params: IdParams; response: Invitation };
  'GET /staff/log': { query: StaffLogQuery; response: Page<StaffLogEntry> };
  'GET /staff/log-actions': { response: List<string> };
}
