export interface Profile {
  operationCount: number;
  serverKillCount: number;
  databaseCrashCount: number;
  failoverCount: number;
  commitCutCount: number;
  /** Ends a run that hangs. It is far above a normal run's duration. */
  timeoutMinutes: number;
}

export const SHORT_PROFILE: Profile = {
  operationCount: 5_000,
  serverKillCount: 10,
  databaseCrashCount: 2,
  failoverCount: 1,
  commitCutCount: 10,
  timeoutMinutes: 10,
};

export const LONG_PROFILE: Profile = {
  operationCount: 1_000_000,
  serverKillCount: 300,
  databaseCrashCount: 30,
  failoverCount: 5,
  commitCutCount: 1_000,
  timeoutMinutes: 180,
};
