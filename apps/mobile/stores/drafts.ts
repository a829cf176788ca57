import { create } from 'zustand';
import type { WaitingPhoto } from '@/services/device/photoTypes';

export interface Draft {
  text: string;
  photos: WaitingPhoto[];
}

/** What was typed into boxes that sit on a page, so that leaving the page loses none of it. */
export const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));
