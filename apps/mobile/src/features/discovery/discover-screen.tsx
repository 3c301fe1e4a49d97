import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { BoostButton } from '../premium/boost-button.tsx';
import { VisibilityNotice } from '../profile/visibility-notice.tsx';
import { CardDeck } from './card-deck.tsx';

export function DiscoverScreen(): ReactElement {
  const navigation = useRootNavigation();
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
        <CardDeck />
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
