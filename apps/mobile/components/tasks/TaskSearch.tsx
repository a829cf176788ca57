import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/ui/Input';

const pauseMs = 250;

interface Props {
  search: string | undefined;
  onSearch: (search: string | undefined) => void;
}

/** Searches once the typing pauses, so that a word costs one request. */
export function TaskSearch({ search = '', onSearch }: Props) {
  const { t } = useTranslation('tasks');
  const [typed, setTyped] = useState(search);
  const lastSent = useRef(search);

  const send = useEffectEvent(() => {
    if (typed.trim() === lastSent.current) return;
    lastSent.current = typed.trim();
    onSearch(lastSent.current || undefined);
  });
  useEffect(() => {
    const timer = setTimeout(send, pauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  // Follows a search that was changed elsewhere, as by clearing all filters.
  useEffect(() => {
    if (search !== lastSent.current) setTyped((lastSent.current = search));
  }, [search]);

  return <SearchInput label={t('search')} value={typed} onChange={setTyped} />;
}
