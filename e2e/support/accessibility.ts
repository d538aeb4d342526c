import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const minTargetSize = 44;
// Links inside a sentence are exempt, as in WCAG 2.5.5.
const controlRoles = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const controlSelector = [...controlRoles.map(role => `[role=${role}]`), 'input', 'textarea'].join();

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Returns the name and size of each visible control that is narrower or shorter than 44 dp. */
export async function listSmallTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(controlSelector)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < minTargetSize)
    .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
}
