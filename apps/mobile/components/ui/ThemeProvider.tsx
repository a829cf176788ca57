import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { ThemeProvider as PaperTheme, useTheme } from 'react-native-paper';
import { brand, palettes } from '@/constants/theme';
import { ColorsContext } from '@/hooks/ui/useColors';
import { RtlContext } from '@/hooks/ui/useIsRtl';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { usePreferences } from '@/stores/preferences';
import { Directed } from './Layout';

/** Gives the kit, and Paper, the chosen theme and the language's direction. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { language } = useTranslation().i18n;
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = chosen === 'system' ? system : chosen;
  const colors = palettes[scheme];
  const isRtl = language === 'ar';

  const isMotionReduced = useReducedMotion();
  const base = useTheme();
  const paper = useMemo(() => {
    const { button: primary, page: background, card: surface, text: onSurface } = colors;
    return {
      ...base,
      dark: scheme === 'dark',
      animation: { scale: isMotionReduced ? 0 : 1 },
      colors: {
        ...base.colors,
        primary,
        background,
        surface,
        onSurface,
        outlineVariant: colors.border,
        inverseSurface: brand.navy,
      },
    };
  }, [base, scheme, colors, isMotionReduced]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    Object.assign(document.documentElement, { lang: language, dir: isRtl ? 'rtl' : 'ltr' });
    document.documentElement.style.colorScheme = scheme;
  }, [language, isRtl, scheme]);

  return (
    <ColorsContext value={colors}>
      <RtlContext value={isRtl}>
        <PaperTheme theme={paper}>
          <Directed style={{ backgroundColor: colors.page }}>{children}</Directed>
        </PaperTheme>
      </RtlContext>
    </ColorsContext>
  );
}
