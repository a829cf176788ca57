import type { Membership } from '@ttpm/domain/organizations/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';

type Props = Pick<Membership, 'role' | 'status'> & { hasAccount?: boolean };

/** The one thing to know about someone's access, for a row with room for one badge. */
export function AccessBadge({ role, status, hasAccount = true }: Props) {
  const { t } = useTranslation(['people', 'common']);
  if (status === 'removed') return <Badge label={t('formerMember')} />;
  if (status === 'invited') return <Badge tone="warning" icon="mail" label={t('invited')} />;
  if (!hasAccount) return <Badge label={t('noAccount')} />;
  return (
    <Badge tone={role === 'owner' ? 'gold' : 'link'} label={t(`common:values.role.${role}`)} />
  );
}

/** Also shows the role that an open invite offers. */
export function RoleBadges({ role, status, hasAccount }: Props) {
  return (
    <Row wrap gap="xs">
      {status === 'invited' && <AccessBadge role={role} status="active" />}
      <AccessBadge role={role} status={status} hasAccount={hasAccount} />
    </Row>
  );
}
