import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {title ? <Text variant="subheading">{title}</Text> : null}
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
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.largeCard,
    borderTopRightRadius: RADII.largeCard,
  },
  content: { gap: 8, padding: SCREEN_PADDING, paddingTop: 24 },
}));
