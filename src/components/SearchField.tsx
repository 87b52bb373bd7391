import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './IconButton';

type SearchFieldProps = Readonly<{
  label: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
}>;

export function SearchField({ label, clearLabel, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Search size={18} color={palette.secondaryText} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label={clearLabel} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.button,
    backgroundColor: palette.surface,
    color: palette.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
  clearableInput: { paddingRight: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
