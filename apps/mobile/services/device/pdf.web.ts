const onPaperOnly = `
  @media screen { #printout { display: none; } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
    body > :not(#printout) { display: none !important; }
  }`;

let removeLast: (() => void) | undefined;

/**
 * Opens the browser's print dialog, which saves PDFs. The pages join the app's own document, since
 * some phone browsers print that whichever frame asks.
 */
export async function sharePdf(html: string, title: string): Promise<void> {
  removeLast?.();
  const printout = Object.assign(document.createElement('div'), { id: 'printout' });
  printout.append(
    ...new DOMParser().parseFromString(html, 'text/html').body.children,
    Object.assign(document.createElement('style'), { textContent: onPaperOnly }),
  );
  document.body.append(printout);
  const appTitle = document.title;
  // The browser names the file after it.
  document.title = title;

  // Phones fire `afterprint` before they have read the pages, so those stay until the app is touched.
  const listening = new AbortController();
  removeLast = () => {
    listening.abort();
    printout.remove();
    if (document.title === title) document.title = appTitle;
  };
  for (const event of ['pointerdown', 'keydown', 'popstate']) {
    window.addEventListener(event, removeLast, { capture: true, signal: listening.signal });
  }
  window.print();
}
