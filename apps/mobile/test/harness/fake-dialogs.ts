import { Platform } from 'react-native';
import type { Dialogs, Menu } from '../../src/platform/dialogs.ts';

interface FakeDialogs extends Dialogs {
  /** The open alert or action sheet. */
  openDialog?: Menu & { message?: string };
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
      new Promise((resolve) => {
        const items = [
          { label: cancelLabel, onPress: () => resolve(false) },
          { label: confirmLabel, onPress: () => resolve(true) },
        ];
        dialogs.openDialog = { title, message, items };
      }),
  };
  if (Platform.OS === 'ios') {
    dialogs.showActionSheet = (menu) => {
      dialogs.openDialog = menu;
    };
  }
  return dialogs;
}
