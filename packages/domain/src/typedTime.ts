import { toAsciiDigits } from './text';

/** Reads a typed 24-hour time, such as `8`, `830`, `8.30` or `٠٨:٣٠`, as `HH:MM`. */
export function readTime(typed: string): string | undefined {
  const match = /^(\d{1,2}?)(?:[:.,٫ ]?(\d{2}))?$/.exec(toAsciiDigits(typed).trim());
  const [, hour, minute = '00'] = match ?? [];
  if (!hour || Number(hour) > 23 || Number(minute) > 59) return undefined;
  return `${hour.padStart(2, '0')}:${minute}`;
}
