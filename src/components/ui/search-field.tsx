import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  readonly label: string;
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (query: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="mutedText" />
      <TextInput
        {...inputProps}
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon="clear"
          iconSize={18}
          color="mutedText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1 },
}));
