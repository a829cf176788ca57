import type { Notice } from '@ttpm/domain/bell/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useNotices, useUnreadCount } from '@/hooks/bell/useNotices';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { lookUp } from '@/services/language/i18n';

export function BellScreen() {
  const { t } = useTranslation(['common', 'tasks']);
  const format = useFormat();
  const pages = usePages();
  const unread = useUnreadCount();
  const { list, isUnread, markRead } = useNotices();

  /** Formats each detail by its name: `…At` is an instant; `…date`, `month` and `role` as named. */
  function sentence({ kind, details }: Notice) {
    const inWords = Object.entries(details).map(([name, value]) => {
      if (value && name.endsWith('At')) return [name, format.dateTime(value)];
      if (name === 'role') return [name, lookUp(`values.role.${value}`, value)];
      if (name === 'month') return [name, format.month(value)];
      return [name, value && /date$/i.test(name) ? format.date(value) : value];
    });
    return lookUp(`notices.${kind}`, t('bell.update'), Object.fromEntries(inWords));
  }

  function open(notice: Notice) {
    if (isUnread(notice)) void markRead([notice.id]);
    pages.open(notice.link);
  }

  return (
    <RecordList
      title={t('bell.title')}
      backTo=""
      action={
        unread > 0 && (
          <Button kind="tinted" label={t('bell.markAllRead')} onPress={() => markRead()} />
        )
      }
      list={list}
      empty={{ icon: 'bell', message: t('bell.empty') }}
      renderItem={(notice) => (
        <Card edge={isUnread(notice) ? 'gold' : undefined} onPress={() => open(notice)}>
          <Text variant={isUnread(notice) ? 'strong' : 'body'} numberOfLines={4}>
            {sentence(notice)}
          </Text>
          <Row>
            <Text grow variant="caption" tone="secondary">
              {format.dateTime(notice.createdAt)}
            </Text>
            {notice.details.waited ? <Badge icon="wifi-off" label={t('tasks:sentLater')} /> : null}
            {isUnread(notice) && <Badge tone="gold" label={t('bell.new')} />}
          </Row>
        </Card>
      )}
    />
  );
}
