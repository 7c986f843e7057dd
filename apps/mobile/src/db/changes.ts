const listeners = new Set<{ topic: string; onChange: () => void }>();

/** A repository calls this after a write, with its table's name, so that screens read again. */
export function announceChange(topic: string): void {
  for (const listener of [...listeners]) if (listener.topic === topic) listener.onChange();
}

export function watchChanges(topic: string, onChange: () => void): () => void {
  const listener = { topic, onChange };
  listeners.add(listener);
  return () => listeners.delete(listener);
}
