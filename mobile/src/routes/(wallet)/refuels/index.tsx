export { AllRefuelsScreen as default } from '../../../features/fleet/refuels/refuel-lists.tsx';
