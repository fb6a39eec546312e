import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `onCreated` when `records` gains an entry while the component is mounted. A field uses it
 * to select the record that the user has just added on another screen.
 */
export function useNewRecord(
  records: readonly { id: string }[],
  onCreated: (id: string) => void,
): void {
  const knownIds = useRef(new Set(records.map(({ id }) => id)));
  const reportCreated = useEffectEvent(onCreated);
  useEffect(() => {
    const created = records.find(({ id }) => !knownIds.current.has(id));
    records.forEach(({ id }) => knownIds.current.add(id));
    if (created) reportCreated(created.id);
  }, [records]);
}
