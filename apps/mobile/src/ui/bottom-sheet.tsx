import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII, SCREEN_PADDING } from './theme.ts';

interface BottomSheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

/** For a menu or a picker, while mounted. A form is a route with `SHEET_OPTIONS` instead. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {title ? (
            <Row style={styles.header}>
              <Text variant="subheading" numberOfLines={2} style={layoutStyles.fill}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
          ) : null}
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '90%',
    paddingTop: 12,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.largeCard,
    borderTopRightRadius: RADII.largeCard,
  },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: 8 },
  content: { gap: 8, padding: SCREEN_PADDING, paddingTop: 4 },
}));
