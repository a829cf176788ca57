import type { Language } from '@ttpm/domain/accounts/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import { isolate } from '@ttpm/domain/direction';
import { createMoney } from '@/hooks/money/useMoney';
import { createFormat } from '@/hooks/ui/useFormat';
import type { en } from '@/locales/en';
import { i18n, loadLanguage } from '@/services/language/i18n';

/** Strings, dates and amounts in a chosen language, whichever the app is in. */
export async function wordingIn(language: Language, timeZone: string) {
  await loadLanguage(language);
  const escape = (value: string) =>
    language === 'en' && /^[ -~]*$/.test(value) ? value : isolate(value);
  const strings = i18n.cloneInstance({ lng: language, interpolation: { escape } });
  const format = createFormat(language, timeZone);
  return {
    language,
    /** `textsOf('payroll')` is that area's `t`. */
    textsOf: <Area extends keyof typeof en>(area: Area) => strings.getFixedT(language, area),
    format,
    money: createMoney(language),
    /** `6 January 2027`, since paper is still read in another year. */
    fullDate: (date: string) => `${Number(date.slice(8))} ${format.month(monthOf(date))}`,
  };
}

export type Wording = Awaited<ReturnType<typeof wordingIn>>;
