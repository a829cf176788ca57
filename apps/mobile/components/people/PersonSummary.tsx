import type { Membership } from '@ttpm/domain/organizations/schemas';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function RoleBadges({ role, status }: Pick<Membership, 'role' | 'status'>) {
  const { t } = useTranslation(['people', 'common']);
  return (
    <Row wrap gap="xs">
      {status === 'removed' ? (
        <Badge label={t('formerMember')} />
      ) : (
        <Badge tone={role === 'owner' ? 'gold' : 'link'} label={t(`common:values.role.${role}`)} />
      )}
      {status === 'invited' && <Badge tone="warning" icon="mail" label={t('invited')} />}
    </Row>
  );
}

type Props = Pick<Membership, 'employeeId' | 'name' | 'role' | 'status'> & { caption: string };

/** The content of a person's card in a list. */
export function PersonSummary({ employeeId, name, caption, role, status }: Props) {
  return (
    <Row gap="md">
      <Avatar name={name} employeeId={employeeId} size={48} />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {caption}
          </Text>
        </Column>
        <RoleBadges role={role} status={status} />
      </Column>
      <Icon name="chevron-right" />
    </Row>
  );
}
