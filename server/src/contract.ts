import type { BooksApi } from './features/books/contract.ts';
import type { BudgetApi } from './features/budget/contract.ts';
import type { DashboardApi } from './features/dashboard/contract.ts';
import type { FleetApi } from './features/fleet/contract.ts';
import type { ForecourtApi } from './features/forecourt/contract.ts';
import type { FuelApi, TerminalFuelApi } from './features/fuel/contract.ts';
import type { HistoryApi } from './features/history/contract.ts';
import type { HomeApi } from './features/home/contract.ts';
import type { InboxApi } from './features/inbox/contract.ts';
import type { NetworkApi } from './features/network/contract.ts';
import type { OperationsApi } from './features/operations/contract.ts';
import type { PassesApi, TerminalPassesApi } from './features/fuel-pass/contract.ts';
import type { PointsApi } from './features/points/contract.ts';
import type { SettingsApi } from './features/settings/contract.ts';
import type { ShopApi, TerminalShopApi } from './features/shop/contract.ts';
import type { SignInApi } from './features/sign-in/contract.ts';
import type { SimulatorApi } from './features/simulator/contract.ts';
import type { StaffApi } from './features/staff/contract.ts';
import type { StationsApi } from './features/stations/contract.ts';
import type { StaffSupportApi, SupportApi } from './features/support/contract.ts';
import type { TopUpsApi } from './features/top-ups/contract.ts';
import type { TransfersApi } from './features/transfers/contract.ts';

/** What the phone app calls. */
export type HolderApi = OperationsApi &
  SignInApi &
  HomeApi &
  TopUpsApi &
  FuelApi &
  TransfersApi &
  HistoryApi &
  BudgetApi &
  InboxApi &
  PointsApi &
  ShopApi &
  SettingsApi &
  StationsApi &
  SimulatorApi &
  SupportApi &
  FleetApi &
  PassesApi;

/** What the terminal calls. */
export type TerminalApi = OperationsApi &
  TerminalFuelApi &
  TerminalShopApi &
  ForecourtApi &
  TerminalPassesApi;

/** What the back office calls. */
export type BackOfficeApi = OperationsApi &
  StaffApi &
  NetworkApi &
  BooksApi &
  DashboardApi &
  StaffSupportApi;
