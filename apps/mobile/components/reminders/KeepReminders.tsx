import { router } from 'expo-router';
import { useEffect } from 'react';
import { reminderSources, type ReminderSource } from '@/hooks/reminders/sources';
import { useWorkspace, WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { useWorkspaces } from '@/hooks/workspaces/useWorkspaces';
import { notifier } from '@/services/device/notifier';
import type { Reminder } from '@/services/reminders/reminder';
import { setReminders } from '@/services/reminders/scheduler';

function Source({ name, useList }: ReminderSource) {
  const source = `${useWorkspace().id} ${name}`;
  // Compared as text, so that a source need not keep its list's identity.
  const listText = JSON.stringify(useList() ?? []);
  useEffect(() => {
    setReminders(source, JSON.parse(listText) as Reminder[]);
    return () => setReminders(source, []);
  }, [source, listText]);
  return null;
}

/** Feeds the scheduler from every workspace, and opens the page of a tapped notification. */
export function KeepReminders() {
  useEffect(() => notifier.onTap((link) => router.push(link)), []);
  return useWorkspaces().data?.map((workspace) => (
    <WorkspaceContext key={workspace.id} value={workspace}>
      {reminderSources
        .filter(({ kinds }) => kinds.includes(workspace.kind))
        .map((source) => (
          <Source key={source.name} {...source} />
        ))}
    </WorkspaceContext>
  ));
}
