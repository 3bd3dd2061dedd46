export { PendingScreen as default } from '../../../features/top-ups/pending-screen.tsx';
