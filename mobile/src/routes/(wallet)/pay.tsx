export { PayScreen as default } from '../../features/fuel/pay-screen.tsx';
