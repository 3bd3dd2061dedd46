import type { Budget } from '@fuel-card/domain/budget';
import type { FuelType } from '@fuel-card/domain/fuel';
import type { ProfileFields } from '@fuel-card/domain/profile';

export const DEMO_PIN = '2580';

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
}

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
    phone: '+2290190000002',
    description: 'Pro haulier, in French',
    profile: {
      fullName: 'Idrissou Bio',
      accountType: 'pro',
      companyName: 'Transports Bio et Fils',
      city: 'Parakou',
      language: 'fr',
    },
    budget: { monthlyLimitUv: 700_000, perTxLimitUv: 150_000, mode: 'block' },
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
];
