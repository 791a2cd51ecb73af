// Playwright serialises each function into the page, so none can refer to this module's scope.

/** Scales font sizes and line heights as a phone's text size setting does. */
export function applyFontScale(fontScale) {
  // react-native-web drops these props, so they are read from the component that rendered `element`.
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  const scaleElements = () => {
    for (const element of document.querySelectorAll('body, [dir="auto"]')) {
      element.style.textSizeAdjust = `${100 * Math.min(fontScale, getMaxScale(element))}%`;
    }
  };

  window.fontScaleObserver?.disconnect();
  window.fontScaleObserver = new MutationObserver(scaleElements);
  window.fontScaleObserver.observe(document.body, { childList: true, subtree: true });
  scaleElements();
  window.fantailFakes?.fontScale.setScale(fontScale);
}

/** Resolves once the document has stayed unchanged for several frames. */
export async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 3;
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (frameCount < STABLE_FRAME_COUNT) {
    // The fake clock replaces `requestAnimationFrame`, but an animation still ends on a real frame.
    await document.body.animate(null, 1).finished;
    await new Promise(requestAnimationFrame);
    const hasTransition = document.getAnimations().some((item) => item instanceof CSSTransition);
    frameCount = hasTransition ? 0 : frameCount + 1;
  }
  observer.disconnect();
}

/** Scrolls the open sheet, or else the screen. Returns the distance moved. */
export function scrollContent(scrollTop) {
  const isScroller = (element) =>
    element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto';
  let element =
    document.querySelector('[role="dialog"]') ??
    document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  while (!isScroller(element)) element = element.parentElement;

  const previousScrollTop = element.scrollTop;
  element.scrollTop = scrollTop;
  return Math.abs(element.scrollTop - previousScrollTop);
}

/** The distance from the bottom of the open sheet to that of the window, or 0 without a sheet. */
export function measureSheetOffset() {
  const dialog = document.querySelector('[role="dialog"]');
  const scroller = dialog?.parentElement.parentElement;
  return scroller ? Math.abs(scroller.getBoundingClientRect().bottom - window.innerHeight) : 0;
}

/** Keeps each later toast on screen, since capturing its variants outlasts its timeout. */
export function disableToastTimeout() {
  const TOAST_TIMEOUT_MS = 4000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs === TOAST_TIMEOUT_MS ? 0 : setTimeout(callback, delayMs, ...args);
}
