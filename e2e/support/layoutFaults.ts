/** Runs in the page, so it cannot refer to anything outside its own body. */
const inspectLayout = appElement => {
  const TOLERANCE_PX = 1;
  const MIN_TARGET_SIZE = 44;
  const TARGETS =
    'button, label, select, input:not([type=checkbox]), [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const WORD_OR_NUMBER = /[a-z]{2,}[?.,]?|¥?\d[\d,.:]*\d/gi;

  const listAncestors = element =>
    element === appElement
      ? []
      : [element.parentElement, ...listAncestors(element.parentElement)];

  const exceedsAncestor = (element, [start, end, overflow]) => {
    const box = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      if (style[overflow] === 'auto') return false;
      if (style.display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      const excess = Math.max(
        bounds[start] - box[start],
        box[end] - bounds[end],
      );
      if (excess > TOLERANCE_PX) return true;
    }
    return false;
  };

  const isOverflowing = element =>
    exceedsAncestor(element, ['left', 'right', 'overflowX']) ||
    exceedsAncestor(element, ['top', 'bottom', 'overflowY']);

  const isClipped = element =>
    element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
    (getComputedStyle(element).overflowY !== 'visible' &&
      element.scrollHeight > element.clientHeight + TOLERANCE_PX);

  const hasSplitWord = element =>
    [...element.childNodes]
      .filter(node => node instanceof Text)
      .some(node =>
        [...node.data.matchAll(WORD_OR_NUMBER)].some(match => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return range.getClientRects().length > 1;
        }),
      );

  const isSmallTarget = ({ offsetWidth, offsetHeight }) =>
    Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;

  // react-native-web sets `dir` on each outermost Text.
  const TEXTS = ':is(div, h1)[dir=auto]';
  return [
    ['overflowing', TEXTS, isOverflowing],
    [
      'clipped',
      `${TEXTS}, [inputmode=numeric], [inputmode=decimal]`,
      isClipped,
    ],
    ['word split across lines', TEXTS, hasSplitWord],
    ['target under 44 pt', TARGETS, isSmallTarget],
  ].flatMap(([fault, selector, hasFault]) =>
    [...appElement.querySelectorAll(selector)]
      .filter(element => element.checkVisibility() && hasFault(element))
      .map(element => `${fault}: ${element.ariaLabel ?? element.textContent}`),
  );
};

/** Describes each text that is not fully legible and each control that is too small to tap. */
export const findLayoutFaults = app => app.evaluate(inspectLayout);
