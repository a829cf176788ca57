// Hermes builds a collator on every `localeCompare`, so one is kept for all names.
let collator: Intl.Collator | undefined;

/** Orders things by name, as people expect a list to be. */
export const compareNames = (a: { name: string }, b: { name: string }) =>
  (collator ??= new Intl.Collator()).compare(a.name, b.name);
