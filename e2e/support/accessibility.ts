import assert from 'node:assert/strict';
import type Axe from 'axe-core';
import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

/** The page's global, once axeSource has run in it. */
declare const axe: typeof Axe;

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_PX = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea, [tabindex="0"]',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');

/** Asserts WCAG AA, and that every visible control has a role, a name and a 44 px target. */
export async function checkAccessibility(page: Page): Promise<void> {
  const problems = [
    ...(await findViolations(page, WCAG_AA_TAGS)),
    ...(await findControlProblems(page)),
  ];
  assert.deepEqual(problems, []);
}

/** Asserts the only rule whose result depends on the colour scheme. */
export async function checkContrast(page: Page): Promise<void> {
  assert.deepEqual(await findViolations(page, ['color-contrast']), []);
}

async function findViolations(
  page: Page,
  tagsOrRuleIds: string[],
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axeSource);
  }
  const { violations } = await page.evaluate(
    runOnly =>
      axe.run({
        runOnly,
        resultTypes: ['violations'],
        // Phones scroll by touch and by screen reader, with no keyboard focus.
        rules: { 'scrollable-region-focusable': { enabled: false } },
      }),
    tagsOrRuleIds,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page.evaluate(selector => {
    axe.setup();
    const descriptions = [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        element =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden="true"], [inert]'),
      )
      .map(element => ({
        hasRole: element.matches('[role], a, button, input, textarea'),
        name: axe.commons.text.accessibleText(element),
        width: element.offsetWidth,
        height: element.offsetHeight,
        html: element.outerHTML.slice(0, 120),
      }));
    axe.teardown();
    return descriptions;
  }, CONTROL_SELECTOR);

  // A modal's focus traps have no area.
  return controls
    .filter(({ width, height }) => width * height > 0)
    .flatMap(({ hasRole, name, width, height, html }) => {
      const isSmall = Math.min(width, height) < MIN_TARGET_PX;
      return [
        ...(hasRole ? [] : ['no role']),
        ...(name ? [] : ['no name']),
        ...(isSmall ? [`target is ${width} x ${height} px`] : []),
      ].map(problem => `${problem}: ${name || html}`);
    });
}
