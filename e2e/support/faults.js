import axe from 'axe-core';

/** What axe rates serious or critical. `only` names the rules to run, where not all are needed. */
export async function accessFaults(page, only) {
  // The page's policy forbids a script tag.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options = { resultTypes: ['violations'], ...(only && { runOnly: only }) };
  const { violations } = await page.evaluate((given) => window.axe.run(given), options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 4).map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Text that runs off the screen or out of a box around it. An ellipsis or a scroller is no fault. */
export function overflowingText(page) {
  return page.evaluate(() => {
    const slack = 2;
    // Word by word, since a space at the end of a line hangs outside it.
    const wordBoxes = (element) =>
      [...element.childNodes].flatMap((node) =>
        [...(node.data ?? '').matchAll(/\S+/g)].map(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getBoundingClientRect();
        }),
      );
    function overflows(element, { left, right, top, bottom }) {
      const half = parseFloat(getComputedStyle(element).fontSize) * element.currentCSSZoom * 0.5;
      let mayScrollDown = false;
      for (let box = element; box; box = box.parentElement) {
        const { overflowX, overflowY, textOverflow, display, position } = getComputedStyle(box);
        if (textOverflow === 'ellipsis') return false;
        if (display === 'contents') continue;
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        mayScrollDown ||= overflowY === 'auto';
        const edge = box.getBoundingClientRect();
        if (left < edge.left - slack || right > edge.right + slack) return true;
        // A font's own box is taller than its letters.
        if (!mayScrollDown && (top < edge.top - half || bottom > edge.bottom + half)) return true;
        if (position === 'fixed') break;
      }
      return false;
    }
    const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    return [...scope.querySelectorAll('[dir=auto]:not(input, textarea, [aria-hidden])')]
      .filter((text) => text.checkVisibility({ opacityProperty: true }))
      .filter((text) => wordBoxes(text).some((word) => overflows(text, word)))
      .map((text) => text.textContent.slice(0, 40));
  });
}

/**
 * Stands in for a phone's text size setting, which a browser lacks: the app is told the scale, and
 * its text is zoomed. Icons, initials and the figures in the bell and in rings keep their size.
 */
export async function scaleText(page, scale) {
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1', `fontScale:${scale}`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.addInitScript((zoom) => {
    const fixed = ':is([aria-hidden], [role=progressbar], [role=banner] button) *, [aria-hidden]';
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[dir=auto]:not(input, textarea, ${fixed}) { zoom: ${zoom} }`);
    document.adoptedStyleSheets = [sheet];
  }, scale);
}
