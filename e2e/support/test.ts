import { test as baseTest, expect } from '@playwright/test';

/** Fails a test in which the page throws, logs an error, or requests anything but the preview server. */
export const test = baseTest.extend<{ pageGuard: void }>({
  pageGuard: [
    async ({ page, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      page.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
      });

      await runTest();

      expect(problems.filter((problem) => !EXPECTED_PROBLEM_PATTERN.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});

/**
 * Some states fail on purpose, the wheel library asks for a driver that browsers lack, and the
 * sortable list adds its touch listener only after a quick drag has begun.
 */
const EXPECTED_PROBLEM_PATTERN =
  /Simulated (render error|read failure|write failure)|"dueline\/state\/task\/unreadable"|iCloud sync failed (CloudError|Error: Simulated)|of the notifier calls rejected|`useNativeDriver` is not supported|Ignored attempt to cancel a touchmove/;
