import { calendarOf } from '@ttpm/domain/schedule/layers';
import type { WorkCalendar } from '@ttpm/domain/schedule/schemas';
import { loadOwnLayers, loadSharedLayers, type Reader, type Scope } from './layers';

/**
 * Loads the work calendars of a whole organization, or of the people named, in a fixed number of
 * queries. The result gives a person's calendar by Employee id.
 */
export async function loadWorkCalendars(
  reader: Reader,
  scope: Scope,
): Promise<(employeeId: string) => WorkCalendar> {
  const shared = await loadSharedLayers(reader, scope);
  const layersOf = await loadOwnLayers(reader, scope);
  return (employeeId) => calendarOf(shared, layersOf(employeeId), scope);
}

export async function loadWorkCalendar(
  reader: Reader,
  scope: Scope & { employeeId: string },
): Promise<WorkCalendar> {
  return (await loadWorkCalendars(reader, scope))(scope.employeeId);
}
