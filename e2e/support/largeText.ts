import type { Page } from "@playwright/test";

/**
 * Scales text as a phone does at its 200% setting. react-native-web ignores that setting and
 * `maxFontSizeMultiplier`, so the limit is read from each text element's React props.
 */
export function enlargeText(page: Page) {
  return page.evaluate(() => {
    function findScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (limit) return Math.min(limit, 2);
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      }
      return 2;
    }

    const sizes = [
      ...document.querySelectorAll<HTMLElement>("[dir], [dir] span, input, textarea"),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: findScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}
