import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast?: Toast; count: number }>(() => ({ count: 0 }));

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState(({ count }) => ({ toast: { message, action }, count: count + 1 }));
}
