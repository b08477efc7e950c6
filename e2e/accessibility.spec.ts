import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openGallery, openStory } from '../dev/gallery/gallery-page';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  '[data-testid=story] :is(button, [role=button], [role=radio], [role=switch], [role=tab], input)';

/** A phone has no tab order, and scrolls a region by touch or by screen reader gesture. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid=story]')
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetParent !== null)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

async function inspectStories(page: Page, findProblems: (page: Page) => Promise<unknown[]>) {
  const problemsByStory: Record<string, unknown[]> = {};
  for (const storyId of await openGallery(page, '')) {
    if (!storyId.match(process.env.STORY_PATTERN ?? '')) continue;
    await openStory(page, storyId);
    const problems = await findProblems(page);
    if (problems.length > 0) problemsByStory[storyId] = problems;
  }
  return problemsByStory;
}

test.describe.configure({ timeout: 900_000 });
test.use({ viewport: { width: 360, height: 740 } });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation in the ${colorScheme} gallery`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    expect(await inspectStories(page, findAxeViolations)).toEqual({});
  });
}

test('every control in the gallery is at least 44 pt', async ({ page }) => {
  expect(await inspectStories(page, findSmallTargets)).toEqual({});
});
