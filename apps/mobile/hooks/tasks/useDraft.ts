import { useUserId } from '@/hooks/account/useAccount';
import { useDrafts, type Draft } from '@/stores/drafts';

const blank: Draft = { text: '', photos: [] };

/** The contents of one box, which are still there when the user comes back to its page. */
export function useDraft(name: string) {
  const key = `${useUserId()} ${name}`;
  const draft = useDrafts((drafts) => drafts[key]) ?? blank;
  const change = (changesTo: (latest: Draft) => Partial<Draft>) =>
    useDrafts.setState(({ [key]: latest = blank }) => ({
      [key]: { ...latest, ...changesTo(latest) },
    }));
  return [draft, change] as const;
}
