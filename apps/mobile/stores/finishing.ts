import { create } from 'zustand';

/** The task whose Done is waiting for an answer about its open steps or its photo. */
export const useFinishing = create<{ taskId?: string }>(() => ({}));

export const askBeforeFinishing = (taskId: string) => useFinishing.setState({ taskId });

export const stopAsking = () => useFinishing.setState({ taskId: undefined });
