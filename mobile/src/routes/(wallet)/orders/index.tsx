export { OrdersScreen as default } from '../../../features/shop/orders-screen.tsx';
