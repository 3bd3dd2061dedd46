export { PassesScreen as default } from '../../../features/fuel-pass/passes-screen.tsx';
