import { morningMailEffects } from '@ttpm/domain/routines/edits';
import type { MorningMail } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import { useEdits, useWithUnsent } from '@/hooks/data/useEdits';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export function useMorningMail() {
  const { t } = useTranslation('routines');
  const { id: orgId } = useWorkspace();
  const { queue } = useEdits();
  const query = useServer('GET /morning-mail', { orgId }, { follows: ['routines'] });
  const withUnsent = useWithUnsent<MorningMail>(morningMailEffects);
  return {
    ...query,
    data: query.data && withUnsent(query.data),
    choose: (choice: MorningMail) =>
      queue({
        kind: 'setMorningMail',
        input: { ...choice, orgId },
        label: t(choice.isOn ? 'edits.mailOn' : 'edits.mailOff'),
      }),
  };
}
