import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import type { DiscoveryCards } from './use-cards.ts';

export function EmptyDeck({ query }: { query: UseQueryResult<DiscoveryCards> }): ReactElement {
  const { data, error, refetch } = query;
  const navigation = useRootNavigation();
  const refresh = useMutation({ mutationFn: () => refetch() });
  // While the server may have more cards, this displays the refill's loading or error state.
  const refillQuery = { data: data?.canRefill ? undefined : data, error, refetch };
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
      }
    >
      <QueryContent query={refillQuery}>
        {() => (
          <EmptyState
            icon={Compass}
            title="No one new nearby — widen your filters."
            action={{ label: 'Change filters', onPress: () => navigation.navigate('Filters') }}
          />
        )}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
