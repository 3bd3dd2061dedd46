export { ChangePhoneScreen as default } from '../../../features/support/change-phone-screen.tsx';
