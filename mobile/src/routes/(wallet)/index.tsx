import type { ReactElement } from 'react';
import { HomeScreen } from '../../features/home/home-screen.tsx';

export default function HomeRoute(): ReactElement {
  return <HomeScreen />;
}
