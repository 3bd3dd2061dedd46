export { VehiclesScreen as default } from '../../../features/fleet/overview/spend-list-screens.tsx';
