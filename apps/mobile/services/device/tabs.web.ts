/** Plain HTTP has no locks. Two tabs may then send one edit, and its key applies it once. */
export async function inOneTab<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return 'locks' in navigator ? navigator.locks.request(name, work) : work();
}

export function onOtherTabWrite(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => listener(key ?? ''));
}
