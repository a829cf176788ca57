import type { Workspace } from '@ttpm/domain/organizations/schemas';
import { can, type Capability } from '@ttpm/domain/permissions';
import { router } from 'expo-router';
import { createContext, use, useMemo } from 'react';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

/** The open workspace, with the user's role and Employee id in it. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No workspace is open.');
  return workspace;
}

export const useCan = (capability: Capability) => can(useWorkspace().role, capability);

/** Moves between the open workspace's pages, named without its prefix: `tasks/<id>`. */
export function usePages() {
  const { id } = useWorkspace();
  return useMemo(() => {
    const href = (page = '') => `/w/${id}${page && `/${page}`}`;
    return {
      href,
      open: (page: string) => router.push(href(page)),
      replace: (page: string) => router.replace(href(page)),
      /** A page that was opened by its address has nothing behind it, and goes to `fallback`. */
      back: (fallback = '') =>
        router.canGoBack() ? router.back() : router.replace(href(fallback)),
    };
  }, [id]);
}
