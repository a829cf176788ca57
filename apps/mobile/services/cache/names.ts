import { queryClient } from './queryClient';

interface Named {
  id: string;
  name?: string;
  number?: string;
}

/** What a person, project, category or invoice is called, if any cached list holds it. */
export function nameOfRecord(id: string): string | undefined {
  const found = queryClient
    .getQueriesData<{ pages?: { items: Named[] }[] }>({})
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === id && (item.name ?? item.number));
  return found?.name ?? found?.number;
}
