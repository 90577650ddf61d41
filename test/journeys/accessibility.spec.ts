import axe from 'axe-core';
import { applyColorScheme, COLOR_SCHEMES, LANGUAGES, test } from '../catalogue/tour';
import { TOURS } from '../catalogue/tours';
import { expect } from '../support/journey';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = 'button checkbox combobox link radio slider switch tab'.split(' ');
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)];

async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async tags => {
    const options = { runOnly: tags, resultTypes: ['violations'], preload: false };
    const { violations } = await window.axe.run(options);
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

test.slow();

for (const language of LANGUAGES) {
  for (const tour of TOURS) {
    test(`${tour.name} meets WCAG 2.2 AA with 44-point targets @${language}`, ({ runTour }) => {
      const colorSchemes = [...COLOR_SCHEMES];
      return runTour(tour, language, async (page, sceneName) => {
        expect.soft(await findSmallTargets(page), `targets of ${sceneName}`).toEqual([]);
        for (const colorScheme of colorSchemes) {
          await applyColorScheme(page, colorScheme);
          expect.soft(await findViolations(page), `${sceneName}, ${colorScheme}`).toEqual([]);
        }
        // The next scene starts in the current scheme, which saves one render.
        colorSchemes.reverse();
      });
    });
  }
}
