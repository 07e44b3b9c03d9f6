import type { Page } from '@playwright/test';
import axe from 'axe-core';

const LABEL_IN_NAME_RULE_ID = 'label-content-name-mismatch';
const UNIT_NAMES: Readonly<Record<string, string>> = {
  m: 'minute',
  h: 'hour',
  d: 'day',
  w: 'week',
};
const ABBREVIATED_DURATION_PATTERN = /\b(\d+)([mhdw])\b/g;

/**
 * WCAG's label-in-name rule allows a name that spells out an abbreviation, which axe cannot see.
 * Returns whether `visibleText` abbreviates a duration, and `name` has that duration in full ("2
 * days" for "2d") and every other visible word.
 */
function isSpelledOutDuration(visibleText: string, name: string): boolean {
  const durations = [...visibleText.matchAll(ABBREVIATED_DURATION_PATTERN)].map(
    ([, amount, unit = '']) => `${amount} ${UNIT_NAMES[unit]}`,
  );
  const otherWords =
    visibleText.replace(ABBREVIATED_DURATION_PATTERN, ' ').match(/[\p{L}\p{N}]+/gu) ?? [];
  return (
    durations.length > 0 &&
    [...durations, ...otherWords].every((text) => name.toLowerCase().includes(text.toLowerCase()))
  );
}

/** Runs in the page, and reads each element at once, before a timer can change it. */
async function runAxe(): Promise<{ ruleId: string; html: string; text: string; name: string }[]> {
  const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
    resultTypes: ['violations'],
    elementRef: true,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, element }) => ({
        ruleId: id,
        html,
        text: element?.innerText ?? '',
        name: element?.ariaLabel ?? '',
      })),
    );
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(runAxe);
  return violations
    .filter(
      ({ ruleId, text, name }) =>
        ruleId !== LABEL_IN_NAME_RULE_ID || !isSpelledOutDuration(text, name),
    )
    .map(({ ruleId, html, text, name }) =>
      ruleId === LABEL_IN_NAME_RULE_ID
        ? `${ruleId}: ${JSON.stringify(name)} lacks ${JSON.stringify(text)}`
        : `${ruleId}: ${html}`,
    );
}
