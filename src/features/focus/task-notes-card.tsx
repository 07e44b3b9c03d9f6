import { Fragment, memo, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { showToast } from '@/components/overlay/show-toast';
import { Card, Divider } from '@/components/ui/card';
import { getDirectionStyle, Text, type TextProps, UserText } from '@/components/ui/text';
import { splitLinks } from '@/domain/text/text-links';
import type { Task } from '@/domain/types';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

export const TaskNotesCard = memo(function TaskNotesCard({
  task,
}: {
  task: Task;
}): ReactElement | null {
  const { notes, details } = task;
  if (notes === '' && details.length === 0) return null;
  return (
    <Card>
      {notes !== '' && <LinkedText text={notes} style={styles.notes} />}
      {details.map(({ label, value }, index) => (
        <Fragment key={index}>
          {(notes !== '' || index > 0) && <Divider />}
          <View style={styles.detail}>
            {label !== '' && (
              <UserText color="mutedText" style={styles.detailText}>
                {label}
              </UserText>
            )}
            {value !== '' && <LinkedText text={value} style={styles.detailText} />}
          </View>
        </Fragment>
      ))}
    </Card>
  );
});

function openLink(url: string): void {
  // Android matches a scheme by case, and a keyboard may have capitalized it.
  Linking.openURL(url.replace(/^https?/i, (scheme) => scheme.toLowerCase())).catch(() =>
    showToast({ title: 'Couldn’t open that link', isError: true }),
  );
}

function LinkedText({ text, style }: { text: string } & Pick<TextProps, 'style'>): ReactElement {
  return (
    <Text selectable style={[getDirectionStyle(text), style]}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openLink(segment.text)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  // A value that does not fit beside its label wraps below it.
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  detailText: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
