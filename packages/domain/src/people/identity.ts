import { foldForSearch } from '../text';

/** A name without its case, accents, spaces and punctuation: عبد الله and عبدالله are one name. */
export const nameKey = (name: string) => foldForSearch(name).replace(/[\s\p{P}\p{Cf}]/gu, '');

export const isSameName = (a: string, b: string) => nameKey(a) === nameKey(b);
