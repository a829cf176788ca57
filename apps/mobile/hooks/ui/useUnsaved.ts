import { createContext, use, useEffect } from 'react';

/** One entry for each part of the enclosing sheet that holds something unsaved. */
export const UnsavedContext = createContext<Set<object> | undefined>(undefined);

/** While true, the enclosing sheet asks before it closes. */
export function useUnsaved(isUnsaved: boolean): void {
  const unsaved = use(UnsavedContext);
  useEffect(() => {
    if (!isUnsaved) return;
    const entry = {};
    unsaved?.add(entry);
    return () => void unsaved?.delete(entry);
  }, [unsaved, isUnsaved]);
}
