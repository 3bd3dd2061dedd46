import type { ReactElement } from 'react';
import { FleetHomeSection } from '../../features/fleet/home-section.tsx';
import { HomeScreen } from '../../features/home/home-screen.tsx';
import { OfflinePassBanner, PassShortcut } from '../../features/fuel-pass/home-entries.tsx';
import { RecoveryCodeOffer, SecurityBanners } from '../../features/support/home-banners.tsx';

export default function HomeRoute(): ReactElement {
  return (
    <HomeScreen
      renderBanners={(home) => (
        <>
          <OfflinePassBanner />
          <SecurityBanners home={home} />
        </>
      )}
      renderSections={(home) => (
        <>
          <FleetHomeSection home={home} />
          <PassShortcut home={home} />
          {home.needsRecoveryCode && <RecoveryCodeOffer />}
        </>
      )}
    />
  );
}
