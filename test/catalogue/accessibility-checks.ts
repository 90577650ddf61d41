import axe from 'axe-core';
import { expect } from '../support/journey';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = 'button checkbox combobox link radio slider switch tab'.split(' ');
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)];

/** With a sheet open, only the sheet is checked: the screen under it is a scene of its own. */
async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async tags => {
    const context = document.querySelector('[role=dialog]') ?? document;
    const options = {
      runOnly: tags,
      resultTypes: ['violations'],
      preload: false,
      selectors: false,
    };
    const { violations } = await window.axe.run(context, options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`)
    );
  }, WCAG_TAGS);
}

/** A link inside a sentence is exempt, as in WCAG. */
function findSmallTargets(page) {
  const controls = page.locator(CONTROL_SELECTOR.join());
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(element => element.checkVisibility({ visibilityProperty: true }))
        .filter(element => getComputedStyle(element).display !== 'inline')
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`
        ),
    MIN_TARGET_SIZE
  );
}

export async function expectAccessibleScene(page, sceneName: string) {
  expect.soft(await findSmallTargets(page), `targets of ${sceneName}`).toEqual([]);
  expect.soft(await findViolations(page), `violations in ${sceneName}`).toEqual([]);
}
