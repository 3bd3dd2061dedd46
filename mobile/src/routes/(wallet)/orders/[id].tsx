export { OrderScreen as default } from '../../../features/shop/order-screen.tsx';
