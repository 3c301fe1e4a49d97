import { createContext, type ReactElement, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { useRequiredContext } from '../use-required-context.ts';

/** The view of each anchored field by its Formik name, in screen order. */
export type FieldAnchors = Map<string, HostInstance | null>;

export const FieldAnchorsContext = createContext<FieldAnchors | undefined>(undefined);

interface FieldAnchorProps {
  name: string;
  children: ReactNode;
}

/** At the top level of a `FormScreen`, makes a failed submission scroll to the field `name`. */
export function FieldAnchor({ name, children }: FieldAnchorProps): ReactElement {
  const fieldAnchors = useRequiredContext(FieldAnchorsContext, 'FieldAnchorsContext');
  return <View ref={(view) => void fieldAnchors.set(name, view)}>{children}</View>;
}
