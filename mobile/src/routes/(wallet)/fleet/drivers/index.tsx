export { DriversScreen as default } from '../../../../features/fleet/overview/spend-list-screens.tsx';
