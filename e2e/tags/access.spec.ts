import { expect, expectAccessible, test } from '../support/fixtures';
import { PHONE, screens } from './screens';

/** Text that leaves the window or is wider than its own box. Text cut to a few lines is meant. */
const spilledText = (page) =>
  page.locator('[dir="auto"]:visible').evaluateAll((texts: HTMLElement[]) =>
    texts
      .filter((text) => !text.matches('input, textarea'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const cut = getComputedStyle(text).overflowX !== 'visible';
        return left < 0 || right > innerWidth || (!cut && text.scrollWidth > text.clientWidth + 1);
      })
      .map((text) => text.textContent),
  );

for (const [colorScheme, textSize] of [
  ['light', 16],
  ['dark', 16],
  ['light', 32],
] as const) {
  test.describe(`${colorScheme}, 320 px wide, ${(textSize / 16) * 100}% text`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

    test('every tag screen passes axe and keeps its text in view', async ({
      page,
      context,
      openApp,
      owner,
    }) => {
      test.slow();
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      const app = screens(page);
      async function inspect(landmark) {
        await expect(landmark).toBeVisible();
        await expectAccessible(page);
        expect(await spilledText(page)).toEqual([]);
      }

      await page.goto('/app');
      await inspect(app.field('Email'));
      await expect(app.field('Email')).toHaveCSS('font-size', `${textSize}px`);
      await openApp();
      await inspect(app.text('Create your first tag'));

      await app.button('New tag').click();
      await app.radio("Child's backpack").click();
      await app.cell('phone', 'Lost').click();
      await app.button('Save').click();
      await inspect(app.text(/Fill this in/));
      await app.button(/^Item type/).click();
      await inspect(app.dialog);
      await page.keyboard.press('Escape');
      await app.button('Back').click();
      await inspect(app.dialog);
      await app.button('Discard').click();

      await owner.buy();
      const name = 'W'.repeat(60);
      await owner.createTag({
        name,
        itemType: 'pet',
        mode: 'lost',
        description: 'd'.repeat(300),
        lostMessage: 'm'.repeat(280),
        reward: 'r'.repeat(60),
        contact: { phone: PHONE, email: `${'e'.repeat(50)}@example.com`, address: 'a'.repeat(200) },
        visibility: { lost: ['phone', 'email', 'address'] },
      });
      await inspect(app.text('Not scanned yet'));
      await app.openDetail(name);
      await inspect(app.qr);
      await app.button(/^Mode/).click();
      await inspect(app.dialog);
      await page.keyboard.press('Escape');
      await app.button('Edit').click();
      await inspect(app.field('Item name'));
    });
  });
}
