import type { Language } from './language.ts';

export const ACCOUNT_TYPES = ['individual', 'pro'] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];

/** For the name of a person, a company, a city or a station. */
export const MAX_NAME_LENGTH = 100;

export interface ProfileFields {
  fullName: string;
  accountType: AccountType;
  /** Required when `accountType` is `pro`. */
  companyName?: string;
  city: string;
  language: Language;
  timeZone: string;
}

export interface Profile extends ProfileFields {
  cardId: string;
  phone: string;
  createdAt: string;
}
