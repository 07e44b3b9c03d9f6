/** A number is a length in pixels, so a unitless value must be a string. */
export type CssStyle = Readonly<Record<string, string | number | undefined>>;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function createDiv(style: CssStyle, innerHtml = ''): string {
  const declarations = Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${typeof value === 'number' ? `${value}px` : value}`);
  return `<div style="${escapeHtml(declarations.join(';'))}">${innerHtml}</div>`;
}

/** Returns the style that ellipsizes text after `lineCount` lines. */
export function getLineLimitStyle(lineCount: number): CssStyle {
  const style = { overflow: 'hidden', 'max-width': '100%' };
  if (lineCount === 1) return { ...style, 'white-space': 'nowrap', 'text-overflow': 'ellipsis' };
  return {
    ...style,
    display: '-webkit-box',
    '-webkit-box-orient': 'vertical',
    '-webkit-line-clamp': String(lineCount),
  };
}

/** Runs in the page. Shrinks each text that has `--min-font-size` until it fits its width. */
export function shrinkOverflowingText(): void {
  document.querySelectorAll<HTMLElement>('[style*="--min-font-size"]').forEach((element) => {
    const minFontSize = parseFloat(element.style.getPropertyValue('--min-font-size'));
    let fontSize = parseFloat(element.style.fontSize);
    const textRange = document.createRange();
    textRange.selectNodeContents(element);
    const maxWidth = element.getBoundingClientRect().width;
    while (textRange.getBoundingClientRect().width > maxWidth && fontSize > minFontSize) {
      fontSize -= 1;
      element.style.fontSize = `${fontSize}px`;
    }
  });
}
