import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import { TOWNS, type Town } from './towns.ts';

export const DEFAULT_STATION_NAME = 'Cotonou Centre';

export const FUEL_PRICES_UV: Record<FuelType, number> = { petrol: 700, diesel: 750 };

const KILOMETRES_PER_DEGREE = 111;

/** In OpenStreetMap's `opening_hours` syntax. */
const OPENING_HOURS = [
  '24/7',
  'Mo-Su 06:00-22:00',
  'Mo-Sa 06:00-21:00; Su 08:00-14:00',
  '24/7',
  'Mo-Su 05:00-01:00',
  'Mo-Sa 07:00-12:30,15:00-20:00',
  'Mo-Fr 06:30-20:00; Sa 07:00-18:00',
];

interface Site {
  label: string;
  northKm: number;
  eastKm: number;
}

const CENTRAL_SITE: Site = { label: 'Centre', northKm: 0, eastKm: 0 };

/** Invented sites, as offsets from the town's centre. */
const EXTRA_SITES: Record<string, Site[]> = {
  Cotonou: [
    { label: 'Akpakpa', northKm: 0.5, eastKm: 3.6 },
    { label: 'Cadjèhoun', northKm: -0.5, eastKm: -2.5 },
    { label: 'Fidjrossè', northKm: -0.8, eastKm: -5.6 },
    { label: 'Vèdoko', northKm: 1.4, eastKm: -3.1 },
    { label: 'Ganhi', northKm: -1, eastKm: 1.8 },
    { label: 'Agla', northKm: 1.6, eastKm: -5.8 },
  ],
  'Abomey-Calavi': [
    { label: 'Godomey', northKm: -6.4, eastKm: -1.2 },
    { label: 'Université', northKm: -3.3, eastKm: -1.4 },
  ],
  'Porto-Novo': [
    { label: 'Ouando', northKm: 1.4, eastKm: 1 },
    { label: 'Le Pont', northKm: -2.6, eastKm: 1.9 },
  ],
  Parakou: [
    { label: 'Route du Nord', northKm: 3.5, eastKm: -0.6 },
    { label: 'Gare', northKm: 1, eastKm: -2 },
  ],
  Djougou: [{ label: 'Grand Marché', northKm: -0.9, eastKm: 0.6 }],
  Bohicon: [{ label: 'Carrefour', northKm: -1.6, eastKm: 0.4 }],
  Ouidah: [{ label: 'Route de Lomé', northKm: 1.2, eastKm: -1.8 }],
  Malanville: [{ label: 'Frontière', northKm: 0.8, eastKm: 1 }],
};

const DIESEL_ONLY_STATIONS = ['Parakou Gare', 'Malanville Frontière'];

interface DemoStation extends Town {
  city: string;
  openingHours: string | undefined;
  fuels: FuelPrice[];
}

function listFuels(stationName: string): FuelPrice[] {
  const isDieselOnly = DIESEL_ONLY_STATIONS.includes(stationName);
  const fuelTypes: FuelType[] = isDieselOnly ? ['diesel'] : ['petrol', 'diesel'];
  return fuelTypes.map((fuelType) => ({ fuelType, priceUv: FUEL_PRICES_UV[fuelType] }));
}

export function listDemoStations(): DemoStation[] {
  const locations = TOWNS.flatMap((town) =>
    [CENTRAL_SITE, ...(EXTRA_SITES[town.name] ?? [])].map((site) => ({ town, site })),
  );
  return locations.map(({ town, site }, index) => {
    const name = `${town.name} ${site.label}`;
    return {
      name,
      city: town.name,
      lat: town.lat + site.northKm / KILOMETRES_PER_DEGREE,
      lng: town.lng + site.eastKm / KILOMETRES_PER_DEGREE,
      openingHours: OPENING_HOURS[index % OPENING_HOURS.length],
      fuels: listFuels(name),
    };
  });
}
