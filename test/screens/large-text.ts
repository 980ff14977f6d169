/**
 * Runs in the page. It doubles all text as a phone's setting does, and like a phone
 * it honours each label's `maxFontSizeMultiplier`, which the browser's renderer drops.
 */
export function doubleTextSize() {
  function capOf(element) {
    let fiber =
      element[Object.keys(element).find(key => key.startsWith('__reactFiber'))]
        ?.return;
    while (
      fiber &&
      typeof fiber.type !== 'string' &&
      !fiber.memoizedProps?.maxFontSizeMultiplier
    ) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps?.maxFontSizeMultiplier ?? 2;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]')) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (element.style[property].endsWith('px')) {
          element.style[property] =
            `${(parseFloat(element.style[property]) * capOf(element)) / 16}rem`;
        }
      }
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
