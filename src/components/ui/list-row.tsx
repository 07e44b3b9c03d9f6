/** The rows of a card. */
import type { PropsWithChildren, ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { GuardedPressable } from './guarded-pressable';
import { Icon, type IconName } from './icon';
import { Text, UserText } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface RowContent {
  readonly title: string;
  readonly icon?: IconName;
  readonly subtitle?: string;
  readonly subtitleColor?: ForegroundName;
  /** Shown at the end of the row, or under the title when the text is large. */
  readonly value?: string;
  readonly valueColor?: ForegroundName;
}

function formatRowLabel({ title, subtitle, value }: RowContent): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().iconTile}>
      <Icon name={icon} size={17} />
    </View>
  );
}

/** A row that is not itself a control. `children` go at its end. */
export function ListRow({
  title,
  icon,
  subtitle,
  subtitleColor = 'mutedText',
  value,
  valueColor,
  children,
}: PropsWithChildren<RowContent>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={[styles.texts, !isLargeText && styles.textsInline]}>
        <View style={!isLargeText && styles.titlesInline}>
          <UserText weight="medium">{title}</UserText>
          {subtitle !== undefined && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            color={valueColor ?? 'mutedText'}
            weight={valueColor && 'bold'}
            style={!isLargeText && styles.valueInline}
          >
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** A row that runs an action. */
export function ActionRow({
  onPress,
  ...content
}: PropsWithChildren<RowContent & { onPress: () => void }>): ReactElement {
  return (
    <Touchable isInRow label={formatRowLabel(content)} onPress={onPress}>
      <ListRow {...content} />
    </Touchable>
  );
}

/** A row that opens a screen or a sheet. */
export function NavigationRow({
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  ...content
}: RowContent &
  Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
    onPress: () => void;
  }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      isInRow
      label={formatRowLabel(content)}
      onPress={onPress}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
    >
      <ListRow {...content}>
        <View style={styles.chevron}>
          <Icon name="forward" color="decorativeIcon" />
        </View>
      </ListRow>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContent {
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly role?: 'radio' | 'checkbox';
  /** Replaces the visible text for screen readers. */
  readonly label?: string;
}

/** A row with a check mark when selected. */
export function ChoiceRow({
  isSelected,
  onPress,
  role = 'radio',
  label,
  ...content
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      isInRow
      label={label ?? formatRowLabel(content)}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow {...content}>
        <View style={styles.checkSlot}>
          {isSelected && <Icon name="check" color="accent" strokeWidth={2.5} />}
        </View>
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, while screen readers get the system switch. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <GuardedPressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <ListRow {...content}>
        <View>
          <Switch
            accessibilityLabel={content.title}
            value={isOn}
            onValueChange={onChange}
            thumbColor={colors.onAccent}
            trackColor={{ true: colors.accent.solid, false: colors.decorativeIcon }}
          />
        </View>
      </ListRow>
    </GuardedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
  },
  iconTile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  textsInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titlesInline: { flex: 1 },
  valueInline: { maxWidth: '58%', textAlign: 'right' },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  checkSlot: { width: 18 },
}));
