import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function HomeRoute(): ReactElement {
  return <Text>Fuel Card</Text>;
}
