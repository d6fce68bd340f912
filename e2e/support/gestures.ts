import type { Locator } from '@playwright/test';

/** The list ignores the first pixels of a drag, so the pointer moves in several steps. */
const DRAG_STEP_COUNT = 12;

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags `source` with the mouse to the centre of `target`, and releases it there. */
export async function dragWithMouse(source: Locator, target: Locator) {
  const page = source.page();
  await target.scrollIntoViewIfNeeded();
  await source.hover();
  const { x, y } = await getCenter(target);
  await page.mouse.down();
  // The list sets pointer-events to none on its rows once it has registered the press.
  await page.waitForFunction(
    (handle) => getComputedStyle(handle!).pointerEvents === 'none',
    await source.elementHandle(),
  );
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
