import { expect, test } from '../support/journey';

test('markup injected into the browser app cannot run a script', async ({ page, server }) => {
  await page.goto(`${server.url}/app/`);

  const violatedDirective = await page.evaluate(
    () =>
      new Promise(resolve => {
        addEventListener('securitypolicyviolation', event => resolve(event.effectiveDirective));
        document.body.insertAdjacentHTML('beforeend', '<img src="data:," onerror="this.remove()">');
      })
  );

  expect(violatedDirective).toBe('script-src-attr');
  await expect(page.locator('img[onerror]')).toHaveCount(1);
});
