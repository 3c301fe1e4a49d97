import { useMemo, useRef } from 'react';
import { z } from 'zod';
import { useServices } from '../platform/services.ts';
import { useDraft, type Draft } from '../storage/use-draft.ts';

export interface RequestDraft<Values> extends Draft<Values> {
  /** The idempotency key of the current values. */
  getClientId: () => string;
}

/**
 * The draft of a request that creates something. Its `clientId` is stored with it and changes with
 * each edit: after a lost response, a new id would create a duplicate, and a reused one would make
 * the server ignore the edit.
 */
export function useRequestDraft<Values>(
  name: string,
  schema: z.ZodType<Values>,
): RequestDraft<Values> {
  const { random } = useServices();
  const storedSchema = useMemo(() => z.object({ clientId: z.string(), values: schema }), [schema]);
  const draft = useDraft(name, storedSchema);
  const clientId = useRef(draft.initialValue?.clientId);
  return {
    initialValue: draft.initialValue?.values,
    saveDraft(values) {
      clientId.current = random.createUuid();
      draft.saveDraft({ clientId: clientId.current, values });
    },
    discardDraft() {
      clientId.current = undefined;
      draft.discardDraft();
    },
    getClientId() {
      clientId.current ??= random.createUuid();
      return clientId.current;
    },
  };
}
