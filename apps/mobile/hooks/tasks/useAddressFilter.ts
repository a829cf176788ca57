import { taskFilter, type TaskFilter } from '@ttpm/domain/tasks/schemas';
import { router, useLocalSearchParams } from 'expo-router';

const parts = taskFilter.keyof().options;

/** A filter kept in the page's address, so that it survives a reload and can be sent as a link. */
export function useAddressFilter() {
  const params = useLocalSearchParams();
  // A part that can't be read is left out, and the rest still applies.
  const given = parts.flatMap((part) => {
    const { data } = taskFilter.shape[part].safeParse(params[part]);
    return data ? [[part, data]] : [];
  });

  /** A part that is named but empty is taken off. */
  function change(changes: TaskFilter) {
    const texts = Object.entries(changes).map(([part, value]) => [
      part,
      value ? String(value) : undefined,
    ]);
    router.setParams(Object.fromEntries(texts));
  }

  return {
    filter: Object.fromEntries(given) as TaskFilter,
    change,
    clear: () => change(Object.fromEntries(parts.map((part) => [part, undefined]))),
  };
}
