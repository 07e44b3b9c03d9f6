import type { ReactElement } from 'react';

import { formatSpokenCountdown, formatCountdown, getUrgency } from '@/domain/time/countdown';

import { Text } from '../ui/text';

/** The time left, in the colour of its urgency. */
export function CountdownText({ remainingMs }: { remainingMs: number }): ReactElement {
  return (
    <Text
      variant="rowCountdown"
      color={getUrgency(remainingMs)}
      isTabular
      aria-label={formatSpokenCountdown(remainingMs)}
    >
      {formatCountdown(remainingMs)}
    </Text>
  );
}
