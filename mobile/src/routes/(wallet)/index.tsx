import type { ReactElement } from 'react';
import { HomeScreen } from '../../features/home/home-screen.tsx';
import { RecoveryCodeOffer, SecurityBanners } from '../../features/support/home-banners.tsx';

export default function HomeRoute(): ReactElement {
  return (
    <HomeScreen
      renderBanners={(home) => <SecurityBanners home={home} />}
      renderSections={(home) => home.needsRecoveryCode && <RecoveryCodeOffer />}
    />
  );
}
