export { OverviewScreen as default } from '../../../features/fleet/overview/overview-screen.tsx';
