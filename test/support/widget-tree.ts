/** Queries over the view tree that either platform's native widget code receives. */

export type WidgetProps = Readonly<Record<string, unknown>>;

export interface WidgetNode {
  readonly type: string;
  readonly props: WidgetProps;
  readonly children: readonly WidgetNode[];
}

export interface WidgetModifier extends WidgetProps {
  readonly $type: string;
}

/** Returns `node` and its descendants in reading order. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Returns the static texts. iOS's live date text has none; see `listLiveDates`. */
export function listTexts(node: WidgetNode): string[] {
  return listNodes(node).flatMap(({ props }) => (typeof props.text === 'string' ? props.text : []));
}

/** Returns the instants that iOS's live date texts count to or from. */
export function listLiveDates(node: WidgetNode): string[] {
  return listNodes(node).flatMap(({ props }) =>
    props.dateStyle === 'relative' ? new Date(props.date as number).toISOString() : [],
  );
}

/** Returns the SwiftUI modifiers of an iOS node. */
export function listModifiers(node: WidgetNode): readonly WidgetModifier[] {
  return (node.props.modifiers ?? []) as WidgetModifier[];
}

export function findModifier(node: WidgetNode, type: string): WidgetModifier | undefined {
  return listModifiers(node).find(({ $type }) => $type === type);
}

/** Returns the color of a modifier that takes a shape style. */
export function getStyleColor(modifier: WidgetProps | undefined): string | undefined {
  return (modifier?.style as { color?: string } | undefined)?.color;
}

export function getTextColor(root: WidgetNode, text: string): unknown {
  const node = listNodes(root).find(({ props }) => props.text === text);
  if (!node) throw new Error(`text "${text}" is not among ${JSON.stringify(listTexts(root))}`);
  return node.props.color ?? getStyleColor(findModifier(node, 'foregroundStyle'));
}

export function listAccessibilityLabels(root: WidgetNode): string[] {
  return listNodes(root)
    .map((node) => node.props.accessibilityLabel ?? findModifier(node, 'accessibilityLabel')?.label)
    .filter((label) => typeof label === 'string');
}

/** Returns the URL of an iOS `Link` or of an Android view with a click action. */
export function getLinkUrl({ props }: WidgetNode): string | undefined {
  if (props.clickAction === 'OPEN_URI') return (props.clickActionData as { uri: string }).uri;
  return props.destination as string | undefined;
}

/** Returns each distinct URL that a tap on the widget can open. */
export function listUrls(root: WidgetNode): string[] {
  const urls = listNodes(root).map(
    (node) => getLinkUrl(node) ?? findModifier(node, 'widgetURL')?.url,
  );
  return [...new Set(urls.filter((url) => typeof url === 'string'))];
}
