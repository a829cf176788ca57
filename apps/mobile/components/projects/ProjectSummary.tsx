import type { Project } from '@ttpm/domain/projects/schemas';
import { statuses } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { statusTones } from '@/components/tasks/status';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { radius, size, space } from '@/constants/theme';
import { useColleagueNames } from '@/hooks/projects/useColleagueNames';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { ForecastLine, ProjectCounts, ProjectRing } from './ProjectParts';

/** The bar shows done tasks first. */
const barOrder = [...statuses].reverse();

/** The deadline, the lead, and the people who hold most of its tasks. */
function Plan({ project }: { project: Project }) {
  const { deadline, leadId, peopleIds, peopleCount, nextDueAt } = project;
  const { t } = useTranslation('projects');
  const format = useFormat();
  const { card } = useColors();
  const names = useColleagueNames();
  const lead = leadId && names.get(leadId);
  const people = peopleIds.flatMap((id) => {
    const name = names.get(id);
    return name ? { id, name } : [];
  });
  const more = peopleCount > people.length ? `+${peopleCount - people.length}` : '';
  const when = deadline
    ? t('due', { date: format.day(deadline) })
    : nextDueAt && t('nextDeadline', { time: format.dateTime(nextDueAt) });
  if (!when && !lead && people.length === 0) return null;
  return (
    <>
      <Hairline />
      <Row>
        <Row grow wrap style={styles.legend}>
          {when ? <Detail icon="calendar" text={when} /> : null}
          {lead ? <Detail icon="flag" text={t('ledBy', { name: lead })} /> : null}
        </Row>
        {people.length > 0 && (
          <Row
            gap="none"
            role="img"
            accessible
            aria-label={`${people.map(({ name }) => name).join(', ')} ${more}`.trim()}
          >
            {people.map(({ id, name }) => (
              <View key={id} style={{ marginStart: -space.xs }}>
                <Avatar name={name} employeeId={id} size={30} ring={card} />
              </View>
            ))}
            <Text variant="label" tone="secondary">
              {more}
            </Text>
          </Row>
        )}
      </Row>
    </>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon name={icon} size={14} />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

/** Two lines until it is tapped, so that the tasks stay in view. */
function Brief({ text }: { text: string }) {
  const [isWhole, setWhole] = useState(false);
  return (
    <Touchable aria-expanded={isWhole} onPress={() => setWhole(!isWhole)} style={styles.brief}>
      <Text grow numberOfLines={isWhole ? undefined : 2}>
        {text}
      </Text>
      <Icon name={isWhole ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

export function ProjectSummary({ project }: { project: Project }) {
  const { t } = useTranslation('tasks');
  const colors = useColors();
  const { total, done, inProgress } = project;
  const split = { todo: total - done - inProgress, in_progress: inProgress, done };
  return (
    <Card style={{ padding: space.md }}>
      <Row gap="lg">
        <ProjectRing project={project} size={72} />
        <Column gap="sm" grow>
          <Row wrap spread style={styles.legend}>
            <ProjectCounts project={project} />
            <ForecastLine project={project} />
          </Row>
          <Row aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
            {barOrder
              .filter((status) => split[status] > 0)
              .map((status) => (
                <View
                  key={status}
                  style={{ flex: split[status], backgroundColor: colors[statusTones[status]] }}
                />
              ))}
          </Row>
          <Row wrap style={styles.legend}>
            {barOrder.map((status) => (
              <Text key={status} variant="label" tone={statusTones[status]}>
                {`${t(`values.status.${status}`)} ${split[status]}`}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <SyncMark recordId={project.id} />
      <Plan project={project} />
      {project.brief !== '' && <Brief text={project.brief} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, gap: 2, alignItems: 'stretch', borderRadius: radius.round, overflow: 'hidden' },
  legend: { rowGap: 0, columnGap: space.md },
  detail: { flexShrink: 1 },
  brief: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
});
