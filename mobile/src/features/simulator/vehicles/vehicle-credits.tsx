import type { ReactElement } from 'react';
import { Section } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { TWO_WHEELER_LICENSE } from './two-wheeler-license.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

/** Each notice is worded by its licence, and so is not translated. */
const CREDITS = [
  {
    publisher: 'Natural Resources Canada',
    notice: 'Contains information licensed under the Open Government Licence – Canada.',
  },
  {
    publisher: 'Vehicle Certification Agency',
    notice: 'Contains public sector information licensed under the Open Government Licence v3.0.',
  },
  { publisher: 'Paul Scherrer Institut, Spritmonitor.de', notice: TWO_WHEELER_LICENSE },
];

export function VehicleCredits({ onBack }: { onBack: () => void }): ReactElement {
  const t = useVehicleStrings();
  return (
    <Screen title={t('sources')} onBack={onBack}>
      <Text>{t('ratingsNote')}</Text>
      {CREDITS.map(({ publisher, notice }) => (
        <Section key={publisher} title={publisher}>
          <Text variant="caption" color="textMuted">
            {notice}
          </Text>
        </Section>
      ))}
    </Screen>
  );
}
