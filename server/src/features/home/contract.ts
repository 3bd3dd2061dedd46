import type { Budget } from '@fuel-card/domain/budget';
import type { Month } from '@fuel-card/domain/month';
import type { Profile } from '@fuel-card/domain/profile';
import type { Transaction } from '@fuel-card/domain/transaction';

export interface Home {
  profile: Profile;
  /** `blocked` is the PIN lockout. */
  cardStatus: 'active' | 'blocked' | 'frozen' | 'closed';
  balanceUv: number;
  /** The balance less what is held. */
  availableUv: number;
  pointsBalance: number;
  month: Month;
  daysLeftInMonth: number;
  monthSpendUv: number;
  budget: Budget;
  /** Counts up to 100. */
  unreadNoticeCount: number;
  recent: Transaction[];
  needsRecoveryCode?: true;
  /** Someone has asked to reset the PIN through an identity check. */
  hasOpenRecoveryRequest?: true;
  areSignInsClosed?: true;
  /** Until this instant, money leaves only at a pump. */
  pumpOnlyUntil?: string;
  hasCompanyCard?: true;
  hasDriverInvitation?: true;
}

export interface HomeApi {
  'GET /home': { response: Home };
}
