import { Button } from '@/components/ui/Button';
import { ErrorNote } from '@/components/ui/States';
import { useConfirmCheckIns } from '@/hooks/attendance/useAttention';

/** Accepts offline check-ins at the times that they claim. */
export function ConfirmButton({ ids, ...names }: { ids: string[]; label: string; name?: string }) {
  const { run, isRunning, isOnline, error } = useConfirmCheckIns();
  return (
    <>
      <Button
        {...names}
        kind="tinted"
        tone="good"
        icon="check"
        busy={isRunning}
        disabled={!isOnline}
        onPress={() => run(ids).catch(() => undefined)}
      />
      <ErrorNote error={error} />
    </>
  );
}
