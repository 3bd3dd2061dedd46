export { ReadingScreen as default } from '../../../../features/fleet/refuels/refuel-screen.tsx';
