import type { Confirmation } from '../platform/dialogs.ts';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this draft?',
  message: "What you haven't saved will be lost.",
  confirmLabel: 'Discard',
  isDestructive: true,
};
