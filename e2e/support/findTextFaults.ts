import type { Page } from '@playwright/test';

/** Lists the texts of the current screen that break inside a word or extend past their container. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 2;

    function getLineBoxes(node: Node, start: number, end: number): DOMRect[] {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    function hasBrokenWord(node: Text): boolean {
      return [...node.data.matchAll(/[\p{L}\d]+(?:[,:]\d+)?/gu)].some(({ 0: word, index }) => {
        const tops = getLineBoxes(node, index, index + word.length).map(({ top }) => top);
        return new Set(tops).size > 1;
      });
    }

    /** Checks each ancestor up to one that scrolls or deliberately leaves its own parent. */
    function isOverflowing(text: Element): boolean {
      const box = text.getBoundingClientRect();
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflow, position, marginLeft } = getComputedStyle(parent);
        if (overflow.includes('auto') || overflow.includes('scroll')) return false;
        const { left, right, bottom, width } = parent.getBoundingClientRect();
        const excess = Math.max(left - box.left, box.right - right, box.bottom - bottom);
        if (width > 0 && excess > TOLERANCE) return true;
        if (position === 'absolute' || parseFloat(marginLeft) < 0) return false;
      }
      return false;
    }

    const faults = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const text = node.parentElement?.closest('[dir=auto]');
      if (!text?.checkVisibility({ opacityProperty: true })) continue;
      if (hasBrokenWord(node)) faults.add(`Broken word: ${node.data.slice(0, 60)}`);
      if (isOverflowing(text)) faults.add(`Overflow: ${node.data.slice(0, 60)}`);
    }
    return [...faults];
  });
}
