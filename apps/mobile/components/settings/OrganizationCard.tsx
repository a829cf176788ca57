import type { Organization } from '@ttpm/domain/organizations/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { useOrganization } from '@/hooks/settings/useOrganization';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { zoneName } from '@/services/language/zoneNames';
import { OrganizationSheet } from './OrganizationSheet';

export function OrganizationCard() {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const pages = usePages();
  const [edited, setEdited] = useState<Organization>();
  const none = t('organization.none');
  return (
    <>
      <QueryView query={useOrganization()}>
        {(organization) => (
          <Card>
            <Fact label={t('common:fields.name')} value={organization.name} />
            <Fact label={t('common:fields.baseCurrency')} value={organization.baseCurrency} />
            <Fact label={t('common:fields.localCurrency')} value={organization.localCurrency} />
            <Fact label={t('common:fields.timeZone')} value={zoneName(organization.timeZone)} />
            <Fact
              label={t('fields.weekend')}
              value={organization.weekend.map((day) => format.weekday(day)).join(' · ') || none}
            />
            <Fact label={t('fields.invoicePrefix')} value={organization.invoicePrefix || none} />
            <SyncMark recordId={organization.id} />
            <Button
              kind="tinted"
              icon="edit-2"
              label={t('organization.edit')}
              onPress={() => setEdited(organization)}
            />
          </Card>
        )}
      </QueryView>
      <Card>
        <Line
          icon="users"
          title={t('members.title')}
          caption={t('members.hint')}
          onPress={() => pages.open('settings/members')}
        />
      </Card>
      {edited && <OrganizationSheet organization={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
