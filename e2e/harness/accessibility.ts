import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const EMPTY_SCRIPT = ';';

/** Fails if axe finds a WCAG 2.2 AA violation outside `excludedSelectors`. */
export async function expectAccessible(page: Page, excludedSelectors: string[] = []) {
  // By default, every analysis evaluates the 1 MB source of axe twice.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const hasSingleFrame = page.frames().length === 1;
  const axeSource = isAxeLoaded && hasSingleFrame ? EMPTY_SCRIPT : undefined;
  const builder = new AxeBuilder({ page, axeSource })
    // Every rule still runs, but axe does not describe the nodes that pass.
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    // The default mode opens a second page, only to merge the results of several frames.
    .setLegacyMode(hasSingleFrame);
  for (const selector of excludedSelectors) builder.exclude(selector);
  const { violations } = await builder.analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}
