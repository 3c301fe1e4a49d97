import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** For a tab's query that no signal invalidates: a tab stays mounted while it is hidden. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch: (options: RefetchOptions) => Promise<unknown>;
}): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
