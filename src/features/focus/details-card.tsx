import { setStringAsync } from 'expo-clipboard';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/overlay/show-toast';
import { useOpenLink } from '@/components/task/open-link';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { splitDetailLinks } from '@/domain/text/text-links';
import type { Detail } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { LinkButtons } from './link-buttons';

export function DetailsCard({ details }: { details: readonly Detail[] }): ReactElement {
  return (
    <Card>
      {details.map(({ label, value }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {value === '' ? (
            <DetailRow label="" value={label} />
          ) : (
            <DetailRow label={label} value={value} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

/** A tap opens a value that is one link, and copies any other. */
function DetailRow({ label, value }: Detail): ReactElement {
  const { logger } = useRuntime();
  const openLink = useOpenLink();
  const segments = splitDetailLinks(value, label);
  const url = segments.length === 1 ? segments[0]?.url : null;
  const shownValue = url ? value.replace(/^https:\/\//i, '') : value;

  function copyValue(): void {
    setStringAsync(value).then(
      () => showToast({ title: 'Copied', message: label || value }),
      (error: unknown) => {
        logger.logError('Clipboard.setStringAsync failed', error);
        showToast({ title: 'Couldn’t copy that', isError: true });
      },
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={`${label} ${shownValue}`.trim()}
        role={url ? 'link' : 'button'}
        accessibilityHint={url ? undefined : 'Copies it'}
        onPress={url ? () => openLink(url) : copyValue}
        isInRow
        targetStyle={styles.flexible}
        style={styles.content}
      >
        <View style={styles.flexible}>
          {label !== '' && (
            <UserText variant="caption" color="mutedText">
              {label}
            </UserText>
          )}
          <UserText color={url ? 'accent' : 'text'} numberOfLines={url ? 2 : undefined}>
            {shownValue}
          </UserText>
        </View>
        <Icon name={url ? 'openLink' : 'copy'} color={url ? 'accent' : 'mutedText'} />
      </Touchable>
      {!url && <LinkButtons segments={segments} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
});
