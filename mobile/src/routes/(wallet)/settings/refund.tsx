export { RefundScreen as default } from '../../../features/settings/refund-screen.tsx';
