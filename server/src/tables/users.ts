import type { AccountType } from '@fuel-card/domain/profile';
import { defineSelector, defineTable } from '../platform/database/table.ts';

/** The holder's language and time zone are on the card, where every operation reads them. */
export interface UserRow {
  id: string;
  /** Null once the account is deleted or the number is detached. */
  phone: string | null;
  fullName: string;
  accountType: AccountType;
  companyName: string | null;
  city: string;
  createdAt: Date;
}

export const usersTable = defineTable<UserRow>()({
  name: 'users',
  columns: {
    id: 'uuid',
    phone: 'text',
    fullName: 'text',
    accountType: 'text',
    companyName: 'text',
    city: 'text',
    createdAt: 'timestamptz',
  },
  mutableFields: ['phone', 'fullName', 'accountType', 'companyName', 'city'],
});

export const userByPhone = defineSelector(usersTable, 'phone');
