import type { Identifier, IdentifierKind } from '@overlap/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  Welcome: undefined;
  Identifier: { kind: IdentifierKind };
  Code: { identifier: Identifier };
};

export type SignInScreenProps<RouteName extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  RouteName
>;
