import {
  Capsule,
  HStack,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  type ModifierConfig,
  multilineTextAlignment,
  offset,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetRow } from '@/domain/widgets/widget-rows';

import type { IosWidgetProps } from './ios-widget-props';

type Font = Parameters<typeof font>[0];
type Rect = Readonly<Record<'x' | 'y' | 'width' | 'height', number>>;

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * arguments and @expo/ui under the exported names: no module scope, and no syntax that compiles to
 * a helper, such as array spread. `Text` cannot nest there, and applies its modifiers twice.
 */
export function DeadlinesWidget(
  props: Partial<IosWidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const colorScheme = environment.colorScheme ?? 'light';
  if (!props.rows || !props.colorsByAppearance) {
    const surface = containerBackground(colorScheme === 'dark' ? 'black' : 'white', 'widget');
    return (
      <VStack modifiers={[surface]}>
        <Text>Open Dueline</Text>
      </VStack>
    );
  }

  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode ?? '');
  const colors = props.colorsByAppearance[isTinted ? 'tinted' : colorScheme];
  const titleStyle = createTextStyle('subheadline', 'semibold', colors.text);
  const captionStyle = createTextStyle('caption', 'regular', colors.mutedText);
  const fitOneLine = [lineLimit(1), minimumScaleFactor(0.7)];
  // The widget gallery renders the first entry however old it is, and live text counts up unsigned.
  const rows = props.rows.map((row): WidgetRow =>
    Date.parse(row.deadlineUtc) <= Date.now()
      ? Object.assign({}, row, { urgency: 'overdue' })
      : row,
  );

  function createTextStyle(
    textStyle: Font['textStyle'],
    weight: Font['weight'],
    color: string,
  ): ModifierConfig[] {
    return [font({ textStyle, weight }), foregroundStyle(color)];
  }

  function renderLine(text: string, style: ModifierConfig[]): ReactElement {
    return <Text modifiers={style.concat(fitOneLine)}>{text}</Text>;
  }

  /** The system keeps this text current: "7 hr, 40 min". It takes all the width it is offered. */
  function renderLiveDuration(row: WidgetRow, style: ModifierConfig[]): ReactElement {
    const date = new Date(row.deadlineUtc);
    return <Text date={date} dateStyle="relative" modifiers={style.concat(fitOneLine)} />;
  }

  function alignTrailing(width: number): ModifierConfig[] {
    return [multilineTextAlignment('trailing'), frame({ width, alignment: 'trailing' })];
  }

  function renderSingleTask(row: WidgetRow): ReactElement {
    const isOverdue = row.urgency === 'overdue';
    const overlineStyle = createTextStyle('caption2', 'semibold', colors.mutedText);
    const countdownStyle = createTextStyle('title2', 'bold', colors.countdown[row.urgency]);
    const bounds = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
    return (
      <VStack alignment="leading" spacing={2} modifiers={[bounds, accessibilityElement('combine')]}>
        {renderLine(row.overline, overlineStyle.concat(kerning(0.7)))}
        {renderTitle(row, 2)}
        <Spacer minLength={0} />
        {isOverdue
          ? renderLine('Overdue', countdownStyle)
          : renderLiveDuration(row, countdownStyle)}
        {isOverdue ? (
          <HStack spacing={3}>
            {renderLine('by', captionStyle)}
            {renderLiveDuration(row, captionStyle)}
          </HStack>
        ) : (
          row.deadlineLines.map((line) => renderLine(line, captionStyle))
        )}
      </VStack>
    );
  }

  function renderTitle(row: WidgetRow, lineCount: number): ReactElement {
    // Link centers multiline text unless it has an alignment of its own.
    const lines = [lineLimit(lineCount), multilineTextAlignment('leading')];
    const label = accessibilityLabel(row.accessibilityLabel);
    return <Text modifiers={titleStyle.concat(lines, label)}>{row.title}</Text>;
  }

  /** A layout cannot read its width, so the bar is the system's, which is 4 pt high. */
  function renderBar(row: WidgetRow): ReactElement {
    const style = [
      progressViewStyle('linear'),
      tint(colors.bar[row.urgency]),
      accessibilityHidden(),
    ];
    const size = frame({ height: 4 });
    return <ProgressView value={Math.max(row.barFraction, 0.02)} modifiers={style.concat(size)} />;
  }

  function renderElapsedTime(row: WidgetRow): ReactElement {
    return (
      <HStack spacing={3}>
        {renderLine(row.deadlineLines[0] ?? '', captionStyle)}
        <Spacer minLength={0} />
        {renderLiveDuration(row, captionStyle.concat(alignTrailing(88)))}
        <Text modifiers={captionStyle}>ago</Text>
      </HStack>
    );
  }

  function renderRow(row: WidgetRow): ReactElement {
    const isOverdue = row.urgency === 'overdue';
    const countdownStyle = createTextStyle('subheadline', 'bold', colors.countdown[row.urgency]);
    const modifiers = [frame({ maxHeight: Infinity }), accessibilityElement('combine')];
    return (
      <VStack spacing={isOverdue ? 0 : 6} modifiers={modifiers}>
        <HStack spacing={0}>
          {renderTitle(row, 1)}
          <Spacer minLength={8} />
          {isOverdue && <Text modifiers={countdownStyle}>Overdue</Text>}
          {!isOverdue && renderLiveDuration(row, countdownStyle.concat(alignTrailing(112)))}
        </HStack>
        {isOverdue ? renderElapsedTime(row) : renderBar(row)}
      </VStack>
    );
  }

  function renderEmptyState(state: NonNullable<IosWidgetProps['emptyState']>): ReactElement {
    const { size, pin, axis, bars } = state.mark;
    const scale = 60 / size;
    const pinRect = { x: pin.cx - pin.r, y: pin.cy - pin.r, width: pin.r * 2, height: pin.r * 2 };
    const renderShape = (rect: Rect, color: string): ReactElement => {
      const bounds = frame({ width: rect.width * scale, height: rect.height * scale });
      const position = offset({ x: rect.x * scale, y: rect.y * scale });
      return <Capsule key={rect.y} modifiers={[foregroundStyle(color), bounds, position]} />;
    };
    const markBounds = frame({ width: 60, height: 60, alignment: 'topLeading' });
    return (
      <VStack spacing={2} modifiers={[accessibilityElement('combine')]}>
        <ZStack alignment="topLeading" modifiers={[markBounds, accessibilityHidden()]}>
          {renderShape(axis, colors.markAxis)}
          {renderShape(pinRect, colors.markAxis)}
          {bars.map((bar) => renderShape(bar.rect, colors.markBar))}
        </ZStack>
        {renderLine(state.title, titleStyle)}
        {renderLine(state.hint, captionStyle)}
      </VStack>
    );
  }

  function renderContent(): ReactElement | ReactElement[] {
    if (props.emptyState) return renderEmptyState(props.emptyState);
    if (environment.widgetFamily === 'systemSmall') return rows.slice(0, 1).map(renderSingleTask);
    // Rows center their content, so the outer ones reach into the margins to line up with them.
    return (
      <VStack spacing={0} modifiers={[padding({ vertical: rows.length === 1 ? 0 : -6 })]}>
        {rows.map((row) => (
          <Link key={row.url} destination={row.url}>
            {rows.length === 1 ? renderSingleTask(row) : renderRow(row)}
          </Link>
        ))}
      </VStack>
    );
  }

  const singleRow =
    environment.widgetFamily === 'systemSmall' || rows.length === 1 ? rows[0] : null;
  const surfaceColor = singleRow ? colors.singleTaskSurface[singleRow.urgency] : colors.surface;
  // iOS 16 provides neither content margins nor a container background.
  const hasSystemContainer = environment.widgetContentMargins !== undefined;
  const rootModifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity })].concat(
    hasSystemContainer ? [] : [padding({ all: 16 }), background(surfaceColor)],
    containerBackground(surfaceColor, 'widget'),
    dynamicTypeSize({ max: 'xLarge' }),
    widgetURL((rows[0] ?? props.emptyState)?.url ?? ''),
  );
  return <VStack modifiers={rootModifiers}>{renderContent()}</VStack>;
}
