// These functions run in the page, so each is self-contained.

/** Returns the names of controls under 64 pt. Timeline bars and the back button are exempt. */
export function findShortControls() {
  const exemptName = /^Go back$|, back$|^.+, (slept|asleep) .*(–|since)/;
  const controls = document.querySelectorAll(
    'button, a, input, [role="button"], [role="radio"], [role="checkbox"]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !exemptName.test(control.ariaLabel))
    .filter((control) => Math.round(control.getBoundingClientRect().height) < 64)
    .map((control) => control.ariaLabel);
}

/** Returns each text that is drawn beyond the left or right edge of the window or of its control. */
export function findOverflowingTexts() {
  const overflowingTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    const isTruncatable = getComputedStyle(parentElement).textOverflow === 'ellipsis';
    if (!parentElement.checkVisibility() || !textContent.trim() || isTruncatable) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const text = range.getBoundingClientRect();
    const bounds = (parentElement.closest('button') ?? document.body).getBoundingClientRect();
    if (text.left < bounds.left - 1 || text.right > bounds.right + 1)
      overflowingTexts.push(textContent);
  }
  return overflowingTexts;
}

/** Returns each text with a digit that an ellipsis cuts off. */
export function findTruncatedFigures() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((text) => text.checkVisibility() && /\d/.test(text.textContent))
    .filter((text) => getComputedStyle(text).overflowX !== 'visible')
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 2,
    )
    .map((text) => text.textContent);
}

/** Returns each clock time or h:mm figure that a line break splits. */
export function findSplitFigures() {
  const splitFigures = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent.matchAll(/\d+:\d\d|\d+[hm]\b/g)) {
      const range = document.createRange();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      if (range.getClientRects().length > 1) splitFigures.push(match[0]);
    }
  }
  return splitFigures;
}

/** Returns the markup of each element that is drawn in pure white. */
export function findWhiteElements() {
  const white = 'rgb(255, 255, 255)';
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility())
    .filter((element) => {
      const { color, backgroundColor, fill, stroke } = getComputedStyle(element);
      const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
      return [backgroundColor, fill, stroke].includes(white) || (hasText && color === white);
    })
    .map((element) => element.outerHTML.slice(0, 120));
}

/** Returns the greatest distance by which any visible element can scroll vertically. */
export function measureScrollDistance() {
  const distances = [...document.querySelectorAll('*')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...distances);
}
