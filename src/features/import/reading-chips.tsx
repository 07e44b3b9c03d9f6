import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import type { ImportedReading } from '@/domain/import/import-result';
import type { FormatContext } from '@/domain/time/date-format';

import { formatChoice } from './review-messages';

interface ReadingChipsProps {
  /** What a screen reader calls the group. */
  readonly label: string;
  readonly choices: readonly ImportedReading[];
  readonly selectedReading: ImportedReading | null;
  readonly formatContext: FormatContext;
  readonly onSelect: (reading: ImportedReading) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function ReadingChips({
  label,
  choices,
  selectedReading,
  formatContext,
  onSelect,
  style,
}: ReadingChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ChipGroup>
        {choices.map((reading, index) => (
          <Chip
            key={index}
            role="radio"
            label={formatChoice(reading, choices, formatContext)}
            state={reading.deadlineUtc === selectedReading?.deadlineUtc ? 'selected' : 'unselected'}
            onPress={() => onSelect(reading)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
