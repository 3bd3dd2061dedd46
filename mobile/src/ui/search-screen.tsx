import { SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from './screen.tsx';
import { SearchField, type SearchFieldProps } from './search-field.tsx';

interface SearchScreenProps extends SearchFieldProps {
  title: string;
  onBack: () => void;
  actions?: ReactNode;
  /** Usually a `ResultList`. */
  children: ReactNode;
}

/** A screen whose search field stays above its results. */
export function SearchScreen({
  title,
  onBack,
  actions,
  children,
  ...field
}: SearchScreenProps): ReactElement {
  return (
    <Screen title={title} onBack={onBack} actions={actions} isScrollable={false}>
      <View style={styles.field}>
        <SearchField {...field} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
