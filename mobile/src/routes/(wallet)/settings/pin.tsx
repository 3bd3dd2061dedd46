export { ChangePinScreen as default } from '../../../features/settings/change-pin-screen.tsx';
