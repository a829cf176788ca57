import { sql } from 'kysely';

/** Whether a row's `searchedText` holds one of `searchWords`. */
export const holdsWord = (word: string) =>
  sql<boolean>`"searchedText" like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`;
