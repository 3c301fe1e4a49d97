import type { Identifier, IdentifierKind } from '@overlap/domain';

export type PrivacyRoutes = {
  Privacy: undefined;
  HiddenContacts: undefined;
  NewHiddenContact: undefined;
  Devices: undefined;
  NewIdentifier: { kind: IdentifierKind };
  IdentifierCode: { identifier: Identifier };
};
