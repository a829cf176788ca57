let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which saves PDFs, on a page of its own. */
export async function sharePdf(html: string, title: string): Promise<void> {
  // Some browsers return from `print` before they have read the frame, so it stays until the next.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.title = title;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
