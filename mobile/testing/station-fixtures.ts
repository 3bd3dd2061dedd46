const SHARED_FIELDS = {
  openingHoursIndex: 0,
  fuels: [{ fuelType: 'petrol', priceUv: 700 }],
  outOfStockFuels: [],
};

/** An answer to `GET /stations`. */
export const STATION_LIST = {
  version: '1',
  timeZone: 'Africa/Porto-Novo',
  openingHours: [{ text: 'selon arrivage', week: null }],
  items: [
    { ...SHARED_FIELDS, id: 'abomey', name: 'Abomey Centre', city: 'Abomey', lat: 7.18, lng: 1.99 },
    { ...SHARED_FIELDS, id: 'ganhi', name: 'Cotonou Ganhi', city: 'Cotonou', lat: 6.36, lng: 2.42 },
  ],
};
