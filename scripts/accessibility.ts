import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Returns one line for each serious violation of WCAG 2 A or AA on `page`. */
export async function listSeriousViolations(
  page: Page,
  disabledRules: string[] = [],
): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(disabledRules)
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id} at ${nodes[0]?.html}`);
}
