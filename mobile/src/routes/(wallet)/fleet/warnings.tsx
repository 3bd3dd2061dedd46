export { WarningsScreen as default } from '../../../features/fleet/refuels/refuel-lists.tsx';
