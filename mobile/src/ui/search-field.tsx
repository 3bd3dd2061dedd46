import { MIN_TARGET_SIZE, RADII, SPACING } from '@fuel-card/client/design-tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { defineStrings } from '../platform/i18n.ts';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { TEXT_STYLES, usePalette } from './theme.ts';

const useStrings = defineStrings('search-field', {
  fr: { clear: 'Effacer la recherche' },
  en: { clear: 'Clear the search' },
});

export interface SearchFieldProps {
  /** Names what can be searched for. It is also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const t = useStrings();
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return (
    <Row
      gap="sm"
      style={[styles.box, { borderColor: palette.border, backgroundColor: palette.surface }]}
    >
      <Icon icon={Search} color="textMuted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.primary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={80}
        maxFontSizeMultiplier={2}
        style={[styles.input, { fontFamily, fontSize, color: palette.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label={t('clear')} onPress={() => inputProps.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
