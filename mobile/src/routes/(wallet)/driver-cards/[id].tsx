export { DriverCardScreen as default } from '../../../features/fleet/driver-cards/driver-card-screen.tsx';
