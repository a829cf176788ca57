import { create } from 'zustand';
import type { Command } from '@/services/queue/command';
import type { Problem } from '@/services/api/ApiError';

interface Queue {
  /** The signed-in user's unsent edits, oldest first. Storage holds the truth; this mirrors it. */
  commands: Command[];
  /** Why the oldest of them is not getting through, while the queue retries it. */
  holdUp?: Problem;
  /** Whether the list of unsent edits is open. */
  isReviewing: boolean;
}

export const useQueue = create<Queue>(() => ({ commands: [], isReviewing: false }));

export const reviewQueue = () => useQueue.setState({ isReviewing: true });
