import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Schemas } from '@/api/types';

/** Marks the new events as seen, and keeps them apart from the history until the screen closes. */
export function useEventGroups(
  events: Schemas['FamilyEvent'][],
  markSeen: (ids: string[]) => void,
) {
  const isFocused = useIsFocused();
  const [newsIds, setNewsIds] = useState<string[]>([]);
  const unseenIds = events.filter(({ isNew }) => isNew).map(({ id }) => id);
  const addedIds = unseenIds.filter((id) => !newsIds.includes(id));
  if (addedIds.length > 0) setNewsIds([...newsIds, ...addedIds]);

  const markUnseen = useEffectEvent(() => markSeen(unseenIds));
  const unseenKey = unseenIds.join();
  useEffect(() => {
    if (isFocused && unseenKey !== '') markUnseen();
  }, [isFocused, unseenKey]);

  return {
    news: events.filter(({ id }) => newsIds.includes(id)),
    history: events.filter(({ id }) => !newsIds.includes(id)),
  };
}
