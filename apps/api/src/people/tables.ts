export interface PeopleTables {
  /** `uri` is the picture itself, as a data URI. */
  photos: { id: string; userId: string; uri: string };
}
