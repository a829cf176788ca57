import { minuteMs } from '@ttpm/domain/calendar';

export async function saveCsv(fileName: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari starts reading only after this call has returned.
  setTimeout(() => URL.revokeObjectURL(href), minuteMs);
}
