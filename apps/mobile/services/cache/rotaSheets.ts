import type { RotaSheet } from '@ttpm/domain/schedule/rotaSchemas';
import { sheetEffects } from '@ttpm/domain/schedule/sheetEffects';
import type { Command } from '../queue/command';
import { withUnsent } from '../queue/effects';
import type { Fetched } from './queries';
import { queryClient } from './queryClient';

/**
 * No reply holds a whole week of the rota, so an edit that the server has confirmed is laid into the
 * cached weeks. Its cells then stay as they are until the weeks have been fetched again.
 */
export function keepInRotaSheets(command: Command): void {
  if (!(command.kind in sheetEffects)) return;
  const sheets = { queryKey: [command.workspaceId, 'GET /rota/sheet'] };
  // A fetch in flight may have read before the edit.
  void queryClient.cancelQueries(sheets);
  queryClient.setQueriesData<Fetched<RotaSheet>>(
    sheets,
    (fetched) =>
      fetched && {
        ...fetched,
        reply: withUnsent(fetched.reply, [command], sheetEffects, fetched.reply.timeZone),
      },
  );
}
