import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: Window & { axe: typeof axe };

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag2aaa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Includes the 7:1 contrast of WCAG's level AAA. */
export async function expectAccessibleScreen(page: Page) {
  // Evaluating axe costs more than most of its runs, so each document gets it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const faults = await page.evaluate(findAxeViolations, AXE_TAGS);
  expect(faults, `axe at ${page.url()}`).toEqual([]);
}

/** Fails for text that is clipped or leaves the screen, except inside a sideways scroller. */
export async function expectWholeScreen(page: Page) {
  await expect
    .poll(() => page.evaluate(findClippedText), `clipped text at ${page.url()}`)
    .toEqual([]);
}

async function findAxeViolations(tags: string[]): Promise<string[]> {
  const { violations } = await window.axe.run({
    runOnly: tags,
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findClippedText(): string[] {
  const tolerancePx = 2;

  function isClipped(textNode: Node): boolean {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const text = textNode.parentElement!.getBoundingClientRect();
    const textHeight = range.getBoundingClientRect().height;
    if (!textNode.parentElement!.checkVisibility({ visibilityProperty: true })) return false;

    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const { overflowX, overflowY, fontSize } = getComputedStyle(element);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      if (overflowX === 'visible' && !element.matches('[role=button], [role=radio], [role=tab]'))
        continue;
      const box = element.getBoundingClientRect();
      if (text.left < box.left - tolerancePx || text.right > box.right + tolerancePx) return true;
      if (overflowY === 'auto') return false;
      if (textHeight > box.height + parseFloat(fontSize)) return true;
    }
    return false;
  }

  const clipped: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const content = walker.currentNode.textContent?.trim();
    if (content && isClipped(walker.currentNode)) clipped.push(content);
  }
  return clipped;
}
