import { useMemo } from 'react';
import type { z } from 'zod';
import { useSession } from '../session/session-context.ts';
import type { StorageKey } from './account-storage.ts';

export interface Draft<Value> {
  /** The draft that was stored when the component mounted. */
  initialValue: Value | undefined;
  saveDraft: (value: Value) => void;
  discardDraft: () => void;
}

/** `schema` is a constant that checks only the shape: a draft may break the form's rules. */
export function useDraft<Value>(name: string, schema: z.ZodType<Value>): Draft<Value> {
  const { storage } = useSession();
  return useMemo(() => {
    const key: StorageKey<Value> = { area: 'unsent', name, schema };
    return {
      initialValue: storage.readValue(key),
      saveDraft: (value) => storage.writeValue(key, value),
      discardDraft: () => storage.removeValue(key),
    };
  }, [storage, name, schema]);
}
