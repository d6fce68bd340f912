import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'textbox'] as const;

/** Returns one line per element that violates an axe-core rule with serious or critical impact. */
export async function findAxeViolations(page: Page) {
  // The app has no frames, so legacy mode gives the same result without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

/** Returns one line per visible control that is narrower or lower than `minimumSize` pixels. */
export async function findSmallControls(page: Page, minimumSize: number) {
  const sizes = await CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return sizes
    .filter(({ width, height }) => width < minimumSize || height < minimumSize)
    .map(({ name, width, height }) => `"${name}" is ${width}x${height}`);
}
