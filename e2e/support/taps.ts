import { expect, type Locator, type Page } from '@playwright/test';

/** Waits until the app takes taps everywhere. Only raw mouse and touch input needs this. */
export const tapsAreTaken = (page: Page) => expect(page.getByTestId('tap-shield')).toHaveCount(0);

/** Taps a control, and `gap` milliseconds later the same spot, whatever stands there by then. */
export async function doubleTap(
  target: Locator,
  gap = 250,
  at?: { x: number; y: number },
): Promise<void> {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => page.mouse.click(x + (at?.x ?? width / 2), y + (at?.y ?? height / 2));
  // A finger does not wait for a busy page to finish with the first tap.
  await Promise.all([tap(), page.waitForTimeout(gap).then(tap)]);
}
