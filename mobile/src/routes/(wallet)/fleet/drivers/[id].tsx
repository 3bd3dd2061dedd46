export { DriverScreen as default } from '../../../../features/fleet/drivers/driver-screen.tsx';
