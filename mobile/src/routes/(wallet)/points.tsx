export { PointsScreen as default } from '../../features/points/points-screen.tsx';
