import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { ErrorNote } from '@/components/ui/States';
import { useUserId } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useAddPasskey, usePasskeys } from '@/hooks/settings/useSignInMethods';
import { signInWithPasskey } from '@/services/account/passkeys';
import { canUsePasskeys } from '@/services/device/passkeys';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

export function PasskeySignIn() {
  const { t } = useTranslation('settings');
  const { mutate, isPending, error } = useMutation({ mutationFn: signInWithPasskey });
  if (!canUsePasskeys()) return null;
  return (
    <>
      <Button
        large
        kind="outlined"
        icon="key"
        label={t('passkeys.signIn')}
        busy={isPending}
        onPress={mutate}
      />
      <ErrorNote error={error} />
    </>
  );
}

export function AddPasskey() {
  const { t } = useTranslation('settings');
  const { mutateAsync, isPending, error } = useAddPasskey();
  // The error shows below the button.
  const add = () =>
    mutateAsync().then(
      () => showToast(t('passkeys.added')),
      () => undefined,
    );
  return (
    <>
      <Button
        kind="tinted"
        icon="plus"
        label={t('passkeys.add')}
        busy={isPending}
        disabled={!useIsOnline()}
        onPress={add}
      />
      <ErrorNote error={error} />
    </>
  );
}

/** Shown after signing in with a code, until the person has a passkey or has said no. */
export function PasskeyOffer() {
  const { t } = useTranslation('settings');
  const userId = useUserId();
  const hasNone = usePasskeys().data?.items.length === 0;
  const hasDeclined = usePreferences(({ passkeyDeclinedBy }) => passkeyDeclinedBy === userId);
  if (!hasNone || hasDeclined || !canUsePasskeys()) return null;
  return (
    <Card>
      <Line icon="key" title={t('passkeys.offer')} caption={t('passkeys.about')} />
      <AddPasskey />
      <Button
        kind="plain"
        label={t('passkeys.notNow')}
        onPress={() => usePreferences.setState({ passkeyDeclinedBy: userId })}
      />
    </Card>
  );
}
