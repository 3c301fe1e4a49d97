import { ActionSheetIOS, Alert, Platform } from 'react-native';
import type { Confirmation, Dialogs, Menu } from '../dialogs.ts';

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function showActionSheet({ title, items }: Menu): void {
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...items.map((item) => item.label), 'Cancel'],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? index : [])),
    },
    (selectedIndex) => items[selectedIndex]?.onPress(),
  );
}

export const dialogs: Dialogs = {
  requestConfirmation,
  showActionSheet: Platform.OS === 'ios' ? showActionSheet : undefined,
};
