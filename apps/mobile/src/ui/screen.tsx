import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from './connection-banner.tsx';
import { layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, SCREEN_PADDING } from './theme.ts';

// Leaves room for the focused field's error message.
const FOCUSED_FIELD_MARGIN = 48;
// With large text, a footer could otherwise leave no room for the content.
const MAX_FOOTER_HEIGHT_RATIO = 0.5;

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content, for a route without a native header. It clears the status bar. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** If false, the content fills the screen without padding and scrolls by itself. */
  isScrollable?: boolean;
  /** False above the tab bar, which already clears the home indicator. */
  hasBottomInset?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen(props: ScreenProps): ReactElement {
  const { children, header, footer, isScrollable = true, hasBottomInset = true } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const maxFooterHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_RATIO;
  const paddingTop = header === undefined ? 0 : insets.top;
  const paddingBottom = hasBottomInset ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      {header}
      <ConnectionBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={props.scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            style={{ flexGrow: 0, maxHeight: maxFooterHeight }}
            contentContainerStyle={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface TabScreenProps extends Pick<ScreenProps, 'children' | 'isScrollable'> {
  title: string;
  /** Icon buttons opposite the title. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, ...props }: TabScreenProps): ReactElement {
  const header = (
    <Row gap={4} style={useStyles().tabHeader}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={layoutStyles.fill}>
        {title}
      </Text>
      {actions}
    </Row>
  );
  return <Screen header={header} hasBottomInset={false} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: 16, padding: SCREEN_PADDING, paddingTop: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    backgroundColor: colors.background,
  },
  tabHeader: { minHeight: 56, paddingLeft: SCREEN_PADDING, paddingRight: 8 },
}));
