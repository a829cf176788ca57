import { useEffect, useState } from 'react';

const pauseMs = 250;

/** What is typed in a list's search box, and what to search for once the typing pauses. */
export function useSearch() {
  const [typed, onType] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(setSettled, pauseMs, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, onType, search: (typed && settled) || undefined };
}
