/** Only a phone or a tablet is asked: a desktop browser keeps a site's storage. */
export function installSteps(): 'safari' | 'menu' | undefined {
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  if (isInstalled || !matchMedia('(pointer: coarse)').matches) return undefined;
  return /Android/.test(navigator.userAgent) ? 'menu' : 'safari';
}
