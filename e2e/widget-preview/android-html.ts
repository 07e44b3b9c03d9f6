/** Approximates in CSS the Android views that the widget library draws into its bitmap. */
import { createDiv, type CssStyle, escapeHtml, getLineLimitStyle } from './html';
import type { WidgetNode } from '../../test/support/widget-tree';

/** Values of android.view.Gravity. */
const GRAVITY = {
  horizontalMask: 0x07,
  centerHorizontal: 0x01,
  verticalMask: 0x70,
  centerVertical: 0x10,
};

type Insets = Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;
type Length = number | 'match_parent';

interface ViewProps {
  readonly width?: Length;
  readonly height?: Length;
  readonly weight?: number;
  readonly margin?: Insets;
  readonly padding?: Insets;
  readonly backgroundColor?: string;
  readonly borderRadius?: { readonly topLeft: number };
  readonly orientation?: 'HORIZONTAL' | 'VERTICAL';
  readonly gravity?: number;
  readonly separator?: { readonly size: number };
  readonly text?: string;
  readonly color?: string;
  readonly fontSize?: number;
  readonly fontWeight?: string;
  readonly letterSpacing?: number;
  readonly textAlign?: string;
  readonly maxLines?: number;
  readonly adjustsFontSizeToFit?: boolean;
  readonly svgString?: string;
}

function formatInsets(insets: Insets | undefined): string | undefined {
  return insets && `${insets.top}px ${insets.right}px ${insets.bottom}px ${insets.left}px`;
}

function getBoxStyle(props: ViewProps): CssStyle {
  return {
    width: props.width === 'match_parent' ? '100%' : props.width,
    height: props.height === 'match_parent' ? '100%' : props.height,
    flex: `${props.weight ?? 0} 0 auto`,
    margin: formatInsets(props.margin),
    padding: formatInsets(props.padding),
    background: props.backgroundColor,
    'border-radius': props.backgroundColor && props.borderRadius?.topLeft,
    overflow: 'hidden',
  };
}

function getLinearLayoutStyle({ orientation, gravity = 0, separator }: ViewProps): CssStyle {
  const horizontal =
    (gravity & GRAVITY.horizontalMask) === GRAVITY.centerHorizontal ? 'center' : 'start';
  const vertical = (gravity & GRAVITY.verticalMask) === GRAVITY.centerVertical ? 'center' : 'start';
  const isRow = orientation === 'HORIZONTAL';
  return {
    display: 'flex',
    'flex-direction': isRow ? 'row' : 'column',
    'justify-content': isRow ? horizontal : vertical,
    'align-items': isRow ? vertical : horizontal,
    gap: separator?.size,
  };
}

function getTextStyle(props: ViewProps): CssStyle {
  return {
    ...getLineLimitStyle(props.maxLines ?? 1),
    color: props.color,
    'font-size': props.fontSize,
    'font-weight': props.fontWeight,
    'letter-spacing': props.letterSpacing,
    'line-height': '1.33',
    'text-align': props.textAlign,
    '--min-font-size': props.adjustsFontSizeToFit ? 1 : undefined,
  };
}

export function convertAndroidTree(node: WidgetNode): string {
  const props: ViewProps = node.props;
  const boxStyle = getBoxStyle(props);

  switch (node.type) {
    case 'LinearLayoutWidget':
      return createDiv(
        { ...boxStyle, ...getLinearLayoutStyle(props) },
        node.children.map(convertAndroidTree).join(''),
      );
    case 'FrameLayoutWidget':
      return createDiv(
        { ...boxStyle, display: 'grid', 'grid-template': '100% / 100%' },
        node.children
          .map((child) => createDiv({ 'grid-area': '1 / 1' }, convertAndroidTree(child)))
          .join(''),
      );
    case 'ListWidget':
      return createDiv(boxStyle, node.children.map(convertAndroidTree).join(''));
    case 'TextWidget':
      return createDiv({ ...boxStyle, ...getTextStyle(props) }, escapeHtml(props.text ?? ''));
    case 'SvgWidget': {
      const url = `data:image/svg+xml,${encodeURIComponent(props.svgString ?? '')}`;
      return createDiv({ ...boxStyle, background: `url("${url}") center / contain no-repeat` });
    }
    default:
      throw new Error(`node.type "${node.type}" has no HTML equivalent`);
  }
}
