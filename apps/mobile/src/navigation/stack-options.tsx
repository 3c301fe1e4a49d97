import { DefaultTheme, useIsFocused, useNavigation, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/icon-button.tsx';
import { DARK_COLORS, HEADING_FONT_FAMILY, useColors } from '../ui/theme.ts';
import { ToastView } from '../ui/toast.tsx';

function CloseButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />;
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  // Android falls back to the system font if a weight is requested from a single-weight family.
  headerTitleStyle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 19, fontWeight: 'normal' },
};

export const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A native sheet with a close button. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

function FocusedToast({ hasHeader }: { hasHeader: boolean }): ReactElement | null {
  const insets = useSafeAreaInsets();
  return useIsFocused() ? <ToastView topOffset={hasHeader ? 0 : insets.top} /> : null;
}

export function renderScreenLayout(screen: {
  children: ReactElement;
  options: NativeStackNavigationOptions;
}): ReactElement {
  return (
    <>
      {screen.children}
      <FocusedToast hasHeader={screen.options.headerShown !== false} />
    </>
  );
}

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === DARK_COLORS,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colors],
  );
}
