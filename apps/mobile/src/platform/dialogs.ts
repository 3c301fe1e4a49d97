export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Menu {
  title?: string;
  items: { label: string; isDestructive?: boolean; onPress: () => void }[];
}

export interface Dialogs {
  /** Displays a system alert. Resolves to false if it is cancelled or dismissed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Only iOS has one. Screens call `useShowMenu` instead. */
  showActionSheet?: (menu: Menu) => void;
}
