import { SPACING } from '@fuel-card/client/design-tokens';
import { startTransition, useOptimistic, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from './screen.tsx';
import { SearchField, type SearchFieldProps } from './search-field.tsx';

interface SearchScreenProps extends SearchFieldProps {
  title: string;
  onBack: () => void;
  actions?: ReactNode;
  /** Calls `onChangeText` in a transition. A `ResultList` cannot be rendered in one. */
  isTransition?: boolean;
  /** Usually a `ResultList`. */
  children: ReactNode;
}

/** A key renders only the field at once. The next key interrupts the render of the results. */
function TransitionSearchField({ value, onChangeText, ...field }: SearchFieldProps): ReactElement {
  const [text, setText] = useOptimistic(value);

  function changeText(newText: string): void {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }

  return <SearchField {...field} value={text} onChangeText={changeText} />;
}

/** A screen whose search field stays above its results. */
export function SearchScreen({
  title,
  onBack,
  actions,
  isTransition = false,
  children,
  ...field
}: SearchScreenProps): ReactElement {
  return (
    <Screen title={title} onBack={onBack} actions={actions} isScrollable={false}>
      <View style={styles.field}>
        {isTransition ? <TransitionSearchField {...field} /> : <SearchField {...field} />}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
