import { defineTable } from '../platform/database/table.ts';

export interface SessionRow {
  id: string;
  /** The number that the SMS code proved. */
  phone: string;
  /** When an SMS code last proved `phone`. */
  phoneVerifiedAt: Date | null;
  /** Null until the number has a profile. */
  cardId: string | null;
  deviceName: string | null;
  /** Null until the PIN is proved, which opens the session. */
  pinVerifier: string | null;
  createdAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
}

export const sessionsTable = defineTable<SessionRow>()({
  name: 'sessions',
  columns: {
    id: 'uuid',
    phone: 'text',
    phoneVerifiedAt: 'timestamptz',
    cardId: 'uuid',
    deviceName: 'text',
    pinVerifier: 'text',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
    revokedAt: 'timestamptz',
  },
  mutableFields: ['pinVerifier', 'expiresAt', 'revokedAt'],
});
