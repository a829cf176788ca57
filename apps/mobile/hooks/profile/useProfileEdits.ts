import type { User } from '@ttpm/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { useUserId } from '@/hooks/account/useAccount';
import { pickPhoto } from '@/services/device/photo';
import type { Edit } from '@/services/queue/command';
import { submitEdit } from '@/services/queue/queue';

/** The profile belongs to the account, so its edits queue there, whichever workspace is open. */
export function useProfileEdits() {
  const { t } = useTranslation('people');
  const userId = useUserId();
  const submit = (edit: Omit<Edit, 'areas'>) =>
    submitEdit(userId, { ...edit, areas: ['account'], recordId: userId });
  const photoEdit = { label: t('profile.photo'), path: '/account/photo' };

  return {
    save: (changes: Partial<Pick<User, 'name' | 'phone'>>) =>
      submit({
        label: t('profile.edit'),
        method: 'PATCH',
        path: '/account',
        body: changes,
        changes,
      }),

    async choosePhoto() {
      const base64 = await pickPhoto();
      if (base64) await submit({ ...photoEdit, method: 'PUT', body: { base64 } });
    },

    removePhoto: () => submit({ ...photoEdit, method: 'DELETE' }),
  };
}
