import { announce, type WriteContext } from '../http/context';

/** Everyone's working days, and with them the states of their days, may have moved. */
export function announceSchedule(context: WriteContext): void {
  announce(context, 'schedule', { holding: 'ownRecords' });
}
