import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/themeContext';
import { BaseInput } from './form/BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEBOUNCE_MS = 120;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** The debounced text. Setting it to '' clears the field. */
  searchText: string;
  /** Must keep its identity between renders, as a state setter does. */
  onSearch(searchText: string): void;
  autoFocus?: boolean;
  autoCapitalize?: 'none' | 'words';
}

/** Holds the typed text itself, so that a keystroke does not render the screen again. */
export function SearchField({
  placeholder,
  searchText,
  onSearch,
  autoFocus,
  autoCapitalize = 'none',
}: SearchFieldProps) {
  const styles = useStyles();
  const [typedText, setTypedText] = useState(searchText);
  const [previousSearchText, setPreviousSearchText] = useState(searchText);
  if (searchText !== previousSearchText) {
    setPreviousSearchText(searchText);
    if (searchText === '') setTypedText('');
  }
  const searchAfterDelay = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => searchAfterDelay.cancel(), [searchAfterDelay]);

  function changeText(text: string): void {
    setTypedText(text);
    searchAfterDelay(text);
    if (text === '') searchAfterDelay.flush();
  }

  return (
    <View style={styles.field}>
      <Icon glyph={Search} color="textMuted" size={18} />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={typedText}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
      />
      {typedText !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => changeText('')} />
      )}
    </View>
  );
}

/** Looks like a search field, and opens the screen that has the real one. */
export function SearchButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={() => onPress()} style={useStyles().field}>
      <Icon glyph={Search} color="textMuted" size={18} />
      <Text color="textMuted">{label}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.search,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.md + 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
}));
