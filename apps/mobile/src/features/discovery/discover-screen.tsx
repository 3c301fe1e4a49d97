import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { BoostButton } from '../premium/boost-button.tsx';
import { VisibilityNotice } from '../profile/visibility-notice.tsx';
import { CardDeck } from './card-deck.tsx';
import { useCards } from './use-cards.ts';

export function DiscoverScreen(): ReactElement {
  const navigation = useRootNavigation();
  const cardsQuery = useCards();
  useRefetchOnFocus(cardsQuery);
  const actions = (
    <>
      <BoostButton />
      <IconButton
        label="Filters"
        icon={SlidersHorizontal}
        onPress={() => navigation.navigate('Filters')}
      />
    </>
  );

  return (
    <TabScreen title="Discover" actions={actions} isScrollable={false}>
      <Column gap={12} style={styles.content}>
        <VisibilityNotice />
        <QueryContent query={cardsQuery}>
          {(data) => <CardDeck data={data} refetchCards={cardsQuery.refetch} />}
        </QueryContent>
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
