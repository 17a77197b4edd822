import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Radius, Spacing, Target, TextStyles } from '@/constants/theme';
import { useScheme, useTheme } from '@/hooks/use-theme';

const isWeb = Platform.OS === 'web';

// The sheet's own field keeps the list above the keyboard, and throws on blur in a browser.
const Field = isWeb ? TextInput : BottomSheetTextInput;

/** A browser's own autofocus would scroll the page to the field while the sheet is still rising. */
function focusAtOnce(field?: { focus(options: FocusOptions): void } | null): void {
  field?.focus({ preventScroll: true });
}

type Props = {
  text: string;
  busy: boolean;
  autoFocus: boolean;
  onChange(text: string): void;
  onEscape(): void;
};

export function SearchField({ text, busy, autoFocus, onChange, onEscape }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: theme.backgroundSelected }]}>
      <View style={styles.mark}>
        {busy ? (
          <ActivityIndicator aria-label="Searching" color={theme.textSecondary} />
        ) : (
          <Icon name="search" themeColor="textSecondary" />
        )}
      </View>
      <Field
        ref={isWeb && autoFocus ? focusAtOnce : undefined}
        autoFocus={!isWeb && autoFocus}
        disableFullscreenUI
        role="searchbox"
        aria-label="Search for a destination"
        placeholder="Place or address"
        placeholderTextColor={theme.textSecondary}
        keyboardAppearance={useScheme()}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        value={text}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onEscape()}
        style={[styles.field, { color: theme.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label="Clear the search"
          size={18}
          themeColor="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: Radius.control },
  mark: { width: Target.min, alignItems: 'center' },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: Target.min + Spacing.one,
    padding: 0,
    fontSize: TextStyles.body.fontSize,
    // The caret shows the focus; a browser's ring would cut through the box.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
