import { compareText } from '@ttpm/domain/text';
import { useMemo, useState } from 'react';

export type SortValue = string | number | null | undefined;

export interface Sort {
  key: string;
  direction: 'ascending' | 'descending';
}

const isBlank = (value: SortValue) => value === null || value === undefined || value === '';

function compareValues(a: SortValue, b: SortValue, direction: Sort['direction']): number {
  // Blanks come last in both directions.
  if (isBlank(a) || isBlank(b)) return Number(isBlank(a)) - Number(isBlank(b));
  const order =
    typeof a === 'number' && typeof b === 'number' ? a - b : compareText(String(a), String(b));
  return direction === 'ascending' ? order : -order;
}

/** Each `sortBy` of a column goes from ascending to descending, then back to the given order. */
export function useSortedRows<Item>(
  rows: readonly Item[],
  columns: readonly { key: string; sortValue?: (item: Item) => SortValue }[],
) {
  const [sort, setSort] = useState<Sort>();
  const sortValue = columns.find(({ key }) => key === sort?.key)?.sortValue;
  const sorted = useMemo(() => {
    if (!sort || !sortValue) return rows;
    return rows
      .map((row) => ({ row, value: sortValue(row) }))
      .sort((a, b) => compareValues(a.value, b.value, sort.direction))
      .map(({ row }) => row);
  }, [rows, sort, sortValue]);

  function sortBy(key: string) {
    if (sort?.key !== key) setSort({ key, direction: 'ascending' });
    else setSort(sort.direction === 'ascending' ? { key, direction: 'descending' } : undefined);
  }
  return { sorted, sort, sortBy };
}
