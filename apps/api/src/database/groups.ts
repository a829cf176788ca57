/** Sorts rows into groups by one column, keeping their order, and gives the group for a value. */
export function groupsBy<Row, Column extends keyof Row>(rows: Row[], column: Column) {
  const groups = new Map<Row[Column], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return (value: Row[Column]) => groups.get(value) ?? [];
}
