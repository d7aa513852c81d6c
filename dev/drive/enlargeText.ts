import type {Page} from '@playwright/test';
import type {TextProps} from 'react-native';

interface Fiber {
  return: Fiber | null;
  type: {displayName?: string} | null;
  memoizedProps: TextProps;
}

/** A browser has no system text size, so this enlarges text as a phone would, until the answer is called. */
export async function enlargeText(
  page: Page,
  scale: number,
): Promise<() => Promise<void>> {
  const sheet = await page.evaluateHandle(factor => {
    const texts = document.querySelectorAll<HTMLElement>(
      'div[dir], h1, span, input, textarea',
    );
    const rules = [...texts].map((element, index) => {
      // react-native-web drops the props that limit growth, so they are read from React's tree.
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && !/^Text(Input)?$/.test(fiber.type?.displayName ?? '')) {
        fiber = fiber.return;
      }
      const {allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit} =
        fiber?.memoizedProps ?? {};
      const words = document.createRange();
      words.selectNodeContents(element);
      const growth = Math.min(
        allowFontScaling === false ? 1 : factor,
        maxFontSizeMultiplier ?? factor,
        adjustsFontSizeToFit
          ? (element.clientWidth - 1) / words.getBoundingClientRect().width
          : factor,
      );
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.text = String(index);
      return `[data-text="${index}"] {
        font-size: round(down, ${fontSize} * ${growth}, 1px) !important;
        line-height: calc(${lineHeight} * ${growth}) !important;
      }`;
    });
    return document.head.appendChild(
      Object.assign(document.createElement('style'), {
        textContent: rules.join(''),
      }),
    );
  }, scale);
  return () => sheet.evaluate(element => element.remove());
}
