import type { Budget } from '@fuel-card/domain/budget';
import type { CompanyVehicleFields } from '@fuel-card/domain/company-vehicle';
import type { DriverRules } from '@fuel-card/domain/driver-rules';
import type { FuelType } from '@fuel-card/domain/fuel';
import type { ProfileFields } from '@fuel-card/domain/profile';

export const DEMO_PIN = '2580';

/** A holder's work as a driver of another demo holder's company. */
export interface DemoDriving {
  intervalDays: number;
  ownerPhone: string;
  rules: DriverRules;
  vehicle: CompanyVehicleFields;
  initialOdometerKm: number;
  /** Between two full tanks. */
  distancesKm: number[];
  lPer100km: number;
  /** At the last full tank. Far above `lPer100km`, it gives the owner a warning to look at. */
  latestLPer100km: number;
}

/** An invented holder, and the habits from which a year of history is generated. */
export interface DemoHolder {
  phone: string;
  description: string;
  profile: Omit<ProfileFields, 'timeZone'>;
  budget?: Budget;
  topUpAmount: number;
  fuel: {
    intervalDays: number;
    fuelType: FuelType;
    amountsUv: number[];
    stationNames: string[];
  };
  transfers?: { intervalDays: number; phone: string; amountsUv: number[]; note: string };
  purchases?: { intervalDays: number };
  conversions?: { intervalDays: number };
  driving?: DemoDriving;
}

const HAULIER_PHONE = '+2290190000002';
const STUDENT_PHONE = '+2290190000003';

export const DEMO_HOLDERS: DemoHolder[] = [
  {
    phone: '+2290190000001',
    description: 'Commuter, in English',
    profile: { fullName: 'Awa Dossou', accountType: 'individual', city: 'Cotonou', language: 'en' },
    budget: { monthlyLimitUv: 120_000, perTxLimitUv: null, mode: 'warn' },
    topUpAmount: 60_000,
    fuel: {
      intervalDays: 8,
      fuelType: 'petrol',
      amountsUv: [10_000, 14_000, 15_000, 17_500, 20_000, 24_500],
      stationNames: ['Cotonou Centre', 'Cotonou Cadjèhoun', 'Cotonou Akpakpa', 'Ouidah Centre'],
    },
    transfers: {
      intervalDays: 30,
      phone: STUDENT_PHONE,
      amountsUv: [2_500, 5_000],
      note: 'Pour la moto',
    },
    purchases: { intervalDays: 110 },
    conversions: { intervalDays: 120 },
  },
  {
    phone: HAULIER_PHONE,
    description: 'Haulier with two drivers, in French',
    profile: {
      fullName: 'Idrissou Bio',
      accountType: 'pro',
      companyName: 'Transports Bio et Fils',
      city: 'Parakou',
      language: 'fr',
    },
    budget: { monthlyLimitUv: 1_000_000, perTxLimitUv: 150_000, mode: 'block' },
    topUpAmount: 400_000,
    fuel: {
      intervalDays: 10,
      fuelType: 'diesel',
      amountsUv: [60_000, 75_000, 90_000, 112_500, 120_000],
      stationNames: ['Parakou Gare', 'Bohicon Carrefour', 'Kandi Centre', 'Cotonou Centre'],
    },
    purchases: { intervalDays: 120 },
    conversions: { intervalDays: 180 },
  },
  {
    phone: STUDENT_PHONE,
    description: 'Student, in French',
    profile: {
      fullName: 'Grâce Dossou',
      accountType: 'individual',
      city: 'Abomey-Calavi',
      language: 'fr',
    },
    topUpAmount: 5_000,
    fuel: {
      intervalDays: 14,
      fuelType: 'petrol',
      amountsUv: [1_500, 2_100, 2_800, 3_500],
      stationNames: ['Abomey-Calavi Université', 'Abomey-Calavi Godomey'],
    },
  },
  {
    phone: '+2290190000004',
    description: 'Company driver, in English',
    profile: {
      fullName: 'Koffi Agbodjan',
      accountType: 'individual',
      city: 'Cotonou',
      language: 'en',
    },
    topUpAmount: 10_000,
    fuel: {
      intervalDays: 120,
      fuelType: 'petrol',
      amountsUv: [2_100, 3_500],
      stationNames: ['Cotonou Centre', 'Bohicon Carrefour'],
    },
    driving: {
      intervalDays: 12,
      ownerPhone: HAULIER_PHONE,
      rules: { limitsUv: { day: 60_000, month: 300_000 }, fuelType: 'diesel' },
      vehicle: { plate: 'BK 4821 RB', fuelType: 'diesel', tankLitres: '80' },
      initialOdometerKm: 84_210,
      distancesKm: [412, 468, 507, 553],
      lPer100km: 11.5,
      latestLPer100km: 11.5,
    },
  },
  {
    phone: '+2290190000005',
    description: 'Company driver, in French',
    profile: {
      fullName: 'Sèna Houngbo',
      accountType: 'individual',
      city: 'Parakou',
      language: 'fr',
    },
    topUpAmount: 10_000,
    fuel: {
      intervalDays: 120,
      fuelType: 'petrol',
      amountsUv: [1_400, 2_800],
      stationNames: ['Kandi Centre', 'Bohicon Carrefour'],
    },
    driving: {
      intervalDays: 15,
      ownerPhone: HAULIER_PHONE,
      rules: { limitsUv: { sale: 50_000, week: 100_000 }, litresPerFill: '70' },
      vehicle: { plate: 'CA 1937 RB', fuelType: 'diesel', tankLitres: '70' },
      initialOdometerKm: 131_560,
      distancesKm: [355, 396, 431],
      lPer100km: 9,
      latestLPer100km: 13.5,
    },
  },
];
