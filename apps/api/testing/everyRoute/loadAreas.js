// Every file in areas/ describes one area for the tests that walk all routes and all tables.
// Each of its exports is optional:
//
//   after             the areas whose rows it needs first
//   marks             secrets to plant, by kind: `text(world)`, its `readers`, and the name of the
//                     id of the `record` whose events only they may hear
//   addRows           given { server, members, marks, ids }, adds rows and returns their ids by name
//   addRowsLastNight  the same, with the clock at the evening before
//   expectations      given the ids, lines of [route, who may call it, fields, status if not 200]
//   ownRecordChanges  given the ids and a member, lines of [route, fields] that only the owner may
//                     send about their own records
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const ordered = new Map();

async function load(name, dependents = []) {
  if (dependents.includes(name)) throw new Error(`Areas wait for each other: ${dependents}.`);
  if (ordered.has(name)) return;
  const area = await import(`./areas/${name}.js`);
  for (const earlier of area.after ?? []) await load(earlier, [...dependents, name]);
  ordered.set(name, area);
}

for (const file of readdirSync(new URL('areas', import.meta.url)))
  await load(basename(file, '.js'));

export const areas = [...ordered.values()];
export const allMarks = areas.flatMap((area) => Object.entries(area.marks ?? {}));
