import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import { reconnectHub } from '@/services/hub/hub';
import { describeProblem } from '@/services/language/i18n';
import { isRefused, isSetAside, kindOf, type Command } from '@/services/queue/command';
import { readFields } from '@/services/queue/fields';
import { discardEdit, retryEdit } from '@/services/queue/queue';
import { useConnection } from '@/stores/connection';
import { labelOf, typesOf, useFieldWords } from './fieldWords';
import { canMend, MendSheet } from './MendSheet';
import { RemakeTask } from './RemakeTask';

/** Why the server did not take an edit, in terms of the edit where its record is out of reach. */
function useReason(command: Command): string | undefined {
  const { t } = useTranslation('sync');
  const { problem } = command;
  if (!problem) return undefined;
  if (isSetAside(command)) return t('setAside');
  const isOnTask = kindOf(command).route.includes(' /tasks/');
  if (isOnTask && problem.code === 'forbidden') return t('taskTaken');
  if (isOnTask && problem.code === 'not_found') return t('taskDeleted');
  return describeProblem(problem);
}

/** An edit that waits or was refused, with all that was typed into it. */
export function UnsentCard({ command, isHeld }: { command: Command; isHeld: boolean }) {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const inWords = useFieldWords(command);
  const reason = useReason(command);
  const [sheet, setSheet] = useState<'discard' | 'mend'>();
  const [isCopied, setCopied] = useState(false);
  const { id, label, createdAt, problem } = command;

  const values = readFields(command.input, Object.keys(typesOf(command)));
  const isNew = kindOf(command).does === 'create';
  const lines = Object.keys(values)
    .filter((name) => !isNew || Boolean(values[name]))
    .map((name) => t('field', { name: labelOf(name), value: inWords(name, values) }));
  const isOutOfReach = problem?.status === 403 || problem?.code === 'not_found';

  function retry() {
    if (useConnection.getState().hub === 'down') reconnectHub();
    void retryEdit(id);
  }

  return (
    <Card edge={problem ? 'danger' : 'warning'}>
      <Text variant="strong" numberOfLines={2}>
        {label}
      </Text>
      <Row wrap>
        <Text variant="caption" tone="secondary">
          {format.dateTime(createdAt)}
        </Text>
        {!problem && <Badge tone="warning" label={t(isHeld ? 'held' : 'waiting')} />}
      </Row>
      {reason && <Text tone="danger">{reason}</Text>}
      {lines.length > 0 && <Text selectable>{lines.join('\n')}</Text>}
      {isRefused(command) && !isOutOfReach && canMend(command) && (
        <Button label={t('mend')} onPress={() => setSheet('mend')} />
      )}
      {isOutOfReach && <RemakeTask command={command} />}
      <Row wrap>
        {lines.length > 0 && (
          <Button
            grow
            kind="tinted"
            icon={isCopied ? 'check' : 'copy'}
            label={t(isCopied ? 'copied' : 'copy')}
            onPress={() => setStringAsync([label, ...lines].join('\n')).then(setCopied)}
          />
        )}
        <Button grow kind="tinted" label={t('common:retry')} onPress={retry} />
        <Button
          grow
          kind="outlined"
          tone="text"
          label={t('common:discard')}
          onPress={() => setSheet('discard')}
        />
      </Row>
      {sheet === 'mend' && <MendSheet command={command} onClose={() => setSheet(undefined)} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          danger
          title={t('discardTitle')}
          message={isNew ? t('discardNew', { label }) : label}
          confirmLabel={t('common:discard')}
          onConfirm={() => void discardEdit(id)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Card>
  );
}
