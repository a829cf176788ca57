import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest, codeVerification } from '@ttpm/domain/accounts/schemas';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { requestCode, signInWithCode } from '@/services/account/codes';
import { describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';

const tall = { minHeight: 52, borderRadius: radius.card };
const digits = { textAlign: 'center', writingDirection: 'ltr' } as const;
const spacedOut = { fontSize: 22, letterSpacing: 6 };
/** Past this many characters, the field drops its spacing so that a long code shows whole. */
const spacedOutLength = 9;

function StepTitle({ title, hint }: { title: string; hint: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text tone="secondary">{hint}</Text>
    </Column>
  );
}

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email } });
  const { submit, error, busy } = useSubmit(form, async (values) => {
    await requestCode(values.email);
    onSent(values.email);
  });
  return (
    <>
      <StepTitle title={t('account.welcome')} hint={t('account.emailHint')} />
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        style={tall}
      />
      <ErrorNote error={error} />
      <Button large label={t('account.sendCode')} busy={busy} onPress={submit} />
    </>
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation(['common', 'account']);
  const form = useForm({
    resolver: zodResolver(codeVerification),
    defaultValues: { email, code: '' },
  });
  const { submit, error, busy } = useSubmit(form, ({ code }) => signInWithCode(email, code));
  const typed = useWatch({ control: form.control, name: 'code' });
  // A refused code's advice is to ask for a new one, so it goes once that is done.
  const [heeded, setHeeded] = useState<unknown>();

  function resend() {
    setHeeded(error);
    form.resetField('code');
    return requestCode(email)
      .then(() => t('account:codeAskedAgain'), describeError)
      .then(showToast);
  }
  return (
    <>
      <StepTitle title={t('account.enterCode')} hint={t('account:codeHint', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={[tall, digits, typed.length <= spacedOutLength && spacedOut]}
      />
      {error !== heeded && <ErrorNote error={error} />}
      <Button large label={t('account.signIn')} busy={busy} onPress={submit} />
      <Row wrap gap="none" style={{ justifyContent: 'center' }}>
        <Button kind="plain" label={t('account.resend')} onPress={resend} />
        <Button kind="plain" label={t('account.changeEmail')} onPress={onBack} />
      </Row>
      <Text variant="caption" tone="secondary">
        {t('account:noMail')}
      </Text>
    </>
  );
}
