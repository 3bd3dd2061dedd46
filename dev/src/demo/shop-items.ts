/** `picture` names a file in `pictures/`. */
export const DEMO_SHOP_ITEMS = [
  { name: 'Huile moteur 15W-40, 5 L', priceUv: 17_500, stock: 60, picture: 'engine-oil' },
  { name: 'Huile moto 4 temps, 1 L', priceUv: 3_000, stock: 140, picture: 'motorbike-oil' },
  { name: 'Liquide de refroidissement, 2 L', priceUv: 4_500, stock: 45, picture: 'coolant' },
  { name: 'Jerrican métal, 20 L', priceUv: 14_000, stock: 4, picture: 'jerrycan' },
  { name: 'Triangle de signalisation', priceUv: 3_500, stock: 30, picture: 'warning-triangle' },
  { name: 'Extincteur, 1 kg', priceUv: 8_000, stock: 25, picture: 'fire-extinguisher' },
  { name: 'Casque moto', priceUv: 12_000, stock: 18, picture: 'helmet' },
  { name: 'Batterie 12 V, 60 Ah', priceUv: 48_000, stock: 0, picture: 'battery' },
];
