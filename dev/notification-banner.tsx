import { BrandMark } from '@/components/ui/brand-mark';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import type { ReminderNotification } from '@/domain/reminders/notification';
import { createStylesHook } from '@/hooks/use-theme';
import { NOTIFICATION_BUTTONS, type NotificationAction } from '@/services/notifier';
import { RADIUS, SPACING } from '@/theme/metrics';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { FakeNotifier } from './fakes/fake-notifier';

/** Stands in for the banner that the system shows when a notification is delivered. */
export function NotificationBanner({ notifier }: { notifier: FakeNotifier }): ReactElement | null {
  const styles = useStyles();
  const [queue, setQueue] = useState<readonly ReminderNotification[]>([]);
  useEffect(
    () =>
      notifier.subscribeToDeliveries((delivered) => setQueue((queued) => [...queued, delivered])),
    [notifier],
  );

  const [notification, ...laterNotifications] = queue;
  if (!notification) return null;

  const sendResponse = (action: NotificationAction): void => {
    setQueue(laterNotifications);
    notifier.respondToNotification(notification, action);
  };

  return (
    <View role="alert" aria-label="Notification" style={styles.banner}>
      <Touchable
        label={`Open ${notification.title}`}
        onPress={() => sendResponse('open')}
        style={styles.row}
      >
        <BrandMark size={44} />
        <View style={styles.texts}>
          <Text weight="semibold">{notification.title}</Text>
          <Text variant="caption">{notification.body}</Text>
        </View>
      </Touchable>
      <View style={styles.row}>
        {notification.taskId !== null &&
          NOTIFICATION_BUTTONS.map(({ action, label }) => (
            <TextButton
              key={action}
              label={label}
              variant="caption"
              onPress={() => sendResponse(action)}
            />
          ))}
        <TextButton
          label="Dismiss"
          variant="caption"
          color="mutedText"
          onPress={() => setQueue(laterNotifications)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    position: 'absolute',
    top: SPACING.huge,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 400,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 8px 32px ${colors.scrim}`,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: SPACING.sm,
  },
  texts: { flex: 1 },
}));
