export { PassScreen as default } from '../../../features/fuel-pass/pass-screen.tsx';
