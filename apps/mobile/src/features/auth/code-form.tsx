import {
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  signInCodeSchema,
  type Identifier,
} from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/error-messages.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { CODE_ERROR_MESSAGES } from './error-messages.ts';
import { useRequestCode } from './use-request-code.ts';

interface CodeFormProps {
  identifier: Identifier;
  isSubmitting: boolean;
  submitError: string | undefined;
  onSubmit: (code: string) => void;
}

/** A screen that asks for the code sent to `identifier`, and submits it once it is complete. */
export function CodeForm({
  identifier,
  isSubmitting,
  submitError,
  onSubmit,
}: CodeFormProps): ReactElement {
  const requestCode = useRequestCode();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const [formatError, setFormatError] = useState<string>();

  const submitCode = (codeText: string): void => {
    const { data: code, error } = signInCodeSchema.safeParse(codeText);
    setFormatError(error?.issues[0]?.message);
    if (code && !isSubmitting) {
      onSubmit(code);
    }
  };
  const changeText = (newText: string): void => {
    setText(newText);
    if (signInCodeSchema.safeParse(newText).success) {
      submitCode(newText);
    }
  };
  const resendCode = (): void => {
    setText('');
    requestCode.mutate(identifier, {
      onSuccess: () => showToast({ message: 'We sent you a new code.' }),
      onError: (error) => showToast({ message: getErrorMessage(error, CODE_ERROR_MESSAGES) }),
    });
  };

  return (
    <Screen
      footer={<Button label="Continue" isLoading={isSubmitting} onPress={() => submitCode(text)} />}
    >
      <Text variant="title">Enter your code</Text>
      <Text color="textMuted">
        We sent it to {identifier.value}. It works for {SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS}{' '}
        minutes.
      </Text>
      <TextField
        label="Code"
        value={text}
        onChangeText={changeText}
        error={formatError ?? submitError}
        autoComplete="one-time-code"
        autoFocus
        keyboardType="number-pad"
        style={styles.input}
      />
      <Button
        variant="text"
        label="Send a new code"
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
