import { inDirectionOf, isolateIn } from '@ttpm/domain/direction';
import type { Language } from '@ttpm/domain/accounts/schemas';
import { loadAsync } from 'expo-font';
import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';
import { problemOf, type Problem } from '@/services/api/ApiError';
import { deviceLanguage } from '@/services/device/about';
import '@/services/device/plurals';
import { usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const sentenceDirection: PostProcessorModule = {
  type: 'postProcessor',
  name: 'direction',
  process: (sentence, _key, { lng }) =>
    inDirectionOf((lng ?? i18n.language) === 'ar' ? 'ar' : 'en', sentence),
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(sentenceDirection)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React does the escaping, which leaves this hook free to see every value put into a sentence.
    interpolation: { escape: (value) => isolateIn(currentLanguage(), value) },
    postProcess: 'direction',
  });

export const currentLanguage = (): Language => (i18n.language === 'ar' ? 'ar' : 'en');

/** Arabic and its font load only for those who use them. */
export async function loadLanguage(language: Language): Promise<void> {
  if (language !== 'ar') return;
  const { ar, fonts } = await import('@/locales/ar');
  for (const [area, strings] of Object.entries(ar)) i18n.addResourceBundle('ar', area, strings);
  await loadAsync(fonts).catch(() => undefined);
}

async function applyLanguage() {
  const { language: chosen } = usePreferences.getState();
  const language = chosen === 'device' ? deviceLanguage() : chosen;
  await loadLanguage(language);
  await i18n.changeLanguage(language);
}

export async function startTranslations(): Promise<void> {
  usePreferences.subscribe(
    (now, before) => now.language !== before.language && void applyLanguage(),
  );
  // A browser that is offline and has never loaded Arabic carries on in English.
  await applyLanguage().catch(() => undefined);
}

const areas = Object.keys(en) as ['common', ...(keyof typeof en)[]];

/** Translates a key that only exists at run time, such as `errors.<code>`, from whichever area has it. */
export function lookUp(key: string, fallback: string, values: object = {}): string {
  return i18n.t(key, { ns: areas, nsSeparator: false, defaultValue: fallback, replace: values });
}

/** A field's fault, from a code such as `too_long:200`. */
export function describeFault(fault: string): string {
  const [code, limit] = fault.split(':');
  return lookUp(`invalid.${code}`, i18n.t('invalid.malformed'), { limit });
}

export function describeProblem({ code, message, details, fields = {} }: Problem): string {
  const faults = Object.entries(fields).map(
    ([field, fault]) => `${lookUp(`fields.${field}`, field)}: ${describeFault(fault)}`,
  );
  return faults.join('\n') || lookUp(`errors.${code}`, message, details);
}

export const describeError = (error: unknown) => describeProblem(problemOf(error));
