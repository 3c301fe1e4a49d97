import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages.ts';
import { EmptyState, LoadingState } from './empty-state.tsx';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, and otherwise its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      title="This didn't load"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
