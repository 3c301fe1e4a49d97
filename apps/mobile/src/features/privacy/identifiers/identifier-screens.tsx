import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/root-stack.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { CodeForm } from '../../auth/code-form.tsx';
import { IdentifierForm } from '../../auth/identifier-form.tsx';
import { useRequestCode } from '../../auth/use-request-code.ts';
import { IDENTIFIER_ERROR_MESSAGES } from '../error-messages.ts';
import { useSaveIdentifier } from './use-identifiers.ts';

export function NewIdentifierScreen({
  navigation,
  route,
}: ScreenProps<'NewIdentifier'>): ReactElement {
  const { mutate: requestCode, isPending, error } = useRequestCode();
  return (
    <IdentifierForm
      kind={route.params.kind}
      isSubmitting={isPending}
      submitError={error}
      errorMessages={IDENTIFIER_ERROR_MESSAGES}
      onSubmit={(identifier) =>
        requestCode(identifier, {
          onSuccess: () => navigation.navigate('IdentifierCode', { identifier }),
        })
      }
    />
  );
}

export function IdentifierCodeScreen({
  navigation,
  route,
}: ScreenProps<'IdentifierCode'>): ReactElement {
  const { identifier } = route.params;
  const { mutate: saveIdentifier, isPending, error } = useSaveIdentifier(identifier);
  const showToast = useShowToast();

  const handleSuccess = (): void => {
    navigation.popTo('Privacy');
    showToast({ message: `You can now sign in with ${identifier.value}.` });
  };

  return (
    <CodeForm
      identifier={identifier}
      isSubmitting={isPending}
      submitError={error}
      errorMessages={IDENTIFIER_ERROR_MESSAGES}
      onSubmit={(code) => saveIdentifier(code, { onSuccess: handleSuccess })}
    />
  );
}
