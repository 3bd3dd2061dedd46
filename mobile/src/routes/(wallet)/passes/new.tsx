export { NewPassScreen as default } from '../../../features/fuel-pass/new-pass-screen.tsx';
