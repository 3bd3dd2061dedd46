export { TopUpScreen as default } from '../../../features/top-ups/top-up-screen.tsx';
