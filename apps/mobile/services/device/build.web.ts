/** A built bundle's name holds a hash of its content. A development bundle has none. */
export const buildId = (): string | undefined =>
  document
    .querySelector<HTMLScriptElement>('script[src*="/entry-"]')
    ?.src.match(/entry-(\w+)\.js/)?.[1];
