import type { ReactElement } from 'react';
import { CardChooser } from '../../features/fleet/driver-cards/card-chooser.tsx';
import { PayScreen } from '../../features/fuel/pay-screen.tsx';

export default function PayRoute(): ReactElement {
  return (
    <CardChooser>
      <PayScreen />
    </CardChooser>
  );
}
