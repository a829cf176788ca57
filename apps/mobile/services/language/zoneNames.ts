import { currentLanguage, lookUp } from './i18n';

/** The region's cities have names of our own. Elsewhere the device names the zone, if it can. */
export function zoneName(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '');
  const plain = city.replaceAll('_', ' ');
  const own = lookUp(`zones.${city}`, '');
  if (own) return own;
  const named = new Intl.DateTimeFormat(currentLanguage(), { timeZone, timeZoneName: 'long' })
    .formatToParts(Date.now())
    .find(({ type }) => type === 'timeZoneName');
  return named ? `${named.value} (${plain})` : plain;
}
