// Who may make each call, as the files in areas/ write it out from the product's rules. None of
// them reads the permission table or a route's own guard, so a mistake in either shows.
import { allMarks, areas } from './loadAreas';

/** Who may ever be sent each of the world's marks, in a reply or an event. */
export const readers = Object.fromEntries(allMarks.map(([kind, mark]) => [kind, mark.readers]));

/** The ids of marked records. An event can give one away without carrying its mark. */
export const markedRecords = (ids) =>
  Object.fromEntries(
    allMarks.flatMap(([kind, { record }]) => (record ? [[kind, ids[record]]] : [])),
  );

export const expectations = (ids) =>
  areas
    .flatMap((area) => area.expectations?.(ids) ?? [])
    .map(([route, allowed, fields = {}, status = 200]) => ({ route, allowed, fields, status }));

/** What only the owner may do to their own records, for a member whose role allows it on others'. */
export const ownRecordChanges = (ids, member) =>
  areas.flatMap((area) => area.ownRecordChanges?.(ids, member) ?? []);
