// Our own: Paper has no empty, error or skeleton state.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/constants/destinations';
import { radius, space } from '@/constants/theme';
import type { Loaded } from '@/hooks/data/useServer';
import { useColors } from '@/hooks/ui/useColors';
import { problemOf } from '@/services/api/ApiError';
import { describeError } from '@/services/language/i18n';
import { Note } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function Empty({ icon, message, action }: EmptyProps) {
  return (
    <Column
      style={{ alignItems: 'center', paddingVertical: 2 * space.xl, paddingHorizontal: space.lg }}
    >
      <Icon name={icon} size={40} />
      <Text center tone="secondary">
        {message}
      </Text>
      {action && <Button kind="tinted" {...action} />}
    </Column>
  );
}

export function NoAccess({ action }: Pick<EmptyProps, 'action'>) {
  return <Empty icon="lock" message={useTranslation().t('errors.forbidden')} action={action} />;
}

export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const line = { height: 14, borderRadius: radius.control, backgroundColor: useColors().border };
  return (
    <Column role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View style={[line, { width: '60%' }]} />
          <View style={[line, { width: '35%' }]} />
        </Card>
      ))}
    </Column>
  );
}

export function ErrorNote({ error }: { error: unknown }) {
  return error ? <Note tone="danger" icon="alert-circle" label={describeError(error)} /> : null;
}

/** Shown in place of missing data: a skeleton, a refusal, or an error with Retry. */
export function NotLoaded({ error, refetch }: Omit<Loaded<unknown>, 'data'>) {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  const { status } = problemOf(error);
  if (status === 403) return <NoAccess />;
  return (
    <Empty
      icon={status === 0 ? 'wifi-off' : 'alert-circle'}
      message={describeError(error)}
      action={{ label: t('retry'), onPress: refetch }}
    />
  );
}

/** Says that a cached copy could not be renewed. Offline, the banner says so instead. */
export function RefetchFailure({ error, refetch }: Omit<Loaded<unknown>, 'data'>) {
  const { t } = useTranslation();
  if (!error || problemOf(error).status === 0) return null;
  return (
    <Column gap="xs">
      <ErrorNote error={error} />
      <Button kind="plain" label={t('retry')} onPress={refetch} />
    </Column>
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: Loaded<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data === undefined) return <NotLoaded {...query} />;
  return (
    <>
      <RefetchFailure {...query} />
      {children(query.data)}
    </>
  );
}
