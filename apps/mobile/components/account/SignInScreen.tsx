import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PasskeySignIn } from '@/components/settings/Passkeys';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { FieldScroll } from '@/components/ui/FieldScroll';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { brand, palettes, radius, space } from '@/constants/theme';
import { ColorsContext } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { canChooseServer } from '@/services/device/server';
import { usePreferences } from '@/stores/preferences';
import { ServerAddress } from './ServerAddress';
import { CodeStep, EmailStep } from './SignInSteps';

export function SignInScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const otherLanguage = useIsRtl() ? 'en' : 'ar';
  const [address, setAddress] = useState({ email: '', isSent: false });

  return (
    <KeyboardAvoidingView
      role="main"
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={styles.page}
    >
      <View style={[styles.disc, { width: 260, top: -80, end: -80 }]} />
      <View style={[styles.disc, { width: 170, bottom: -40, start: -40 }]} />
      <FieldScroll
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
        ]}
      >
        <Column gap="sm" style={{ alignItems: 'center' }}>
          <Logo size={80} />
          <Text center role="heading" aria-level={1} variant="title" color={brand.white}>
            {t('appName')}
          </Text>
          <Text center color={brand.caption}>
            {t('account.tagline')}
          </Text>
        </Column>
        <ColorsContext value={palettes.light}>
          <Column gap="lg" style={styles.card}>
            {address.isSent ? (
              <CodeStep
                email={address.email}
                onBack={() => setAddress({ ...address, isSent: false })}
              />
            ) : (
              <EmailStep
                email={address.email}
                onSent={(email) => setAddress({ email, isSent: true })}
              />
            )}
            {!address.isSent && <PasskeySignIn />}
            {canChooseServer && !address.isSent && <ServerAddress />}
          </Column>
        </ColorsContext>
        <ColorsContext value={palettes.dark}>
          <Button
            kind="plain"
            tone="text"
            icon="globe"
            label={t(`values.language.${otherLanguage}`)}
            onPress={() => usePreferences.setState({ language: otherLanguage })}
          />
        </ColorsContext>
      </FieldScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: brand.signIn, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: brand.white,
    opacity: 0.05,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl,
    gap: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    padding: space.xl,
    borderRadius: 28,
    backgroundColor: brand.white,
  },
});
