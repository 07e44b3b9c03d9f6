import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ToneName } from '@/theme/colors';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';

interface NoticeProps {
  readonly icon: IconName;
  readonly message: string;
  readonly tone?: ToneName;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
}

/** A tinted banner with a message and an optional action. */
export function Notice({ icon, message, tone = 'near', action, style }: NoticeProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[tone].tint }, style]}>
      <Icon name={icon} color={tone} />
      <View style={[styles.content, !isLargeText && styles.contentInline]}>
        <Text
          variant="caption"
          weight="medium"
          color={tone}
          style={[styles.message, !isLargeText && styles.messageInline]}
        >
          {message}
        </Text>
        {action && <TextButton {...action} variant="caption" color={tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: CARD_PADDING,
    paddingRight: 10,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, alignItems: 'flex-start' },
  contentInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { paddingVertical: 10 },
  messageInline: { flex: 1 },
});
