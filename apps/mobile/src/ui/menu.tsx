import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Menu } from '../platform/dialogs.ts';
import { useServices } from '../platform/services.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { BottomSheet } from './bottom-sheet.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

const ShowMenuContext = createContext<((menu: Menu) => void) | undefined>(undefined);

/** Displays menus in the system's action sheet, or in a bottom sheet where there is none. */
export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const { dialogs } = useServices();
  const [menu, setMenu] = useState<Menu>();
  return (
    <ShowMenuContext value={dialogs.showActionSheet ?? setMenu}>
      {children}
      {menu && (
        <BottomSheet title={menu.title} onClose={() => setMenu(undefined)}>
          {menu.items.map(({ label, isDestructive, onPress }) => (
            <Touchable
              key={label}
              role="menuitem"
              label={label}
              style={styles.item}
              onPress={() => {
                setMenu(undefined);
                onPress();
              }}
            >
              <Text color={isDestructive ? 'primary' : 'text'}>{label}</Text>
            </Touchable>
          ))}
        </BottomSheet>
      )}
    </ShowMenuContext>
  );
}

export function useShowMenu(): (menu: Menu) => void {
  return useRequiredContext(ShowMenuContext, 'ShowMenuContext');
}

const styles = StyleSheet.create({ item: { justifyContent: 'center' } });
