import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import type { Credentials } from '../../session/session-context.ts';
import { CodeForm } from './code-form.tsx';
import { SIGN_IN_ERROR_MESSAGES } from './error-messages.ts';
import { IdentifierForm } from './identifier-form.tsx';
import type { SignInScreenProps } from './routes.ts';
import { useRequestCode } from './use-request-code.ts';

export interface SignInProps {
  onSignIn: (credentials: Credentials) => Promise<void>;
}

export function IdentifierScreen({
  navigation,
  route,
}: SignInScreenProps<'Identifier'>): ReactElement {
  const requestCode = useRequestCode();
  return (
    <IdentifierForm
      kind={route.params.kind}
      isSubmitting={requestCode.isPending}
      submitError={requestCode.error}
      errorMessages={SIGN_IN_ERROR_MESSAGES}
      onSubmit={(identifier) =>
        requestCode.mutate(identifier, {
          onSuccess: () => navigation.navigate('Code', { identifier }),
        })
      }
    />
  );
}

export function CodeScreen({
  route,
  onSignIn,
}: SignInScreenProps<'Code'> & SignInProps): ReactElement {
  const { identifier } = route.params;
  const api = useApi();
  const { device } = useServices();
  const signIn = useMutation({
    async mutationFn(code: string) {
      const body = { identifier: identifier.value, code, deviceName: device.modelName };
      await onSignIn(await readBody(api.POST('/v1/auth/sessions', { body })));
    },
    meta: { handledErrors: 'all' },
  });
  return (
    <CodeForm
      identifier={identifier}
      isSubmitting={signIn.isPending}
      submitError={signIn.error}
      errorMessages={SIGN_IN_ERROR_MESSAGES}
      onSubmit={signIn.mutate}
    />
  );
}
