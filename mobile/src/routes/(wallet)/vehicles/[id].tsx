export { VehicleScreen as default } from '../../../features/fleet/vehicles/vehicle-screen.tsx';
