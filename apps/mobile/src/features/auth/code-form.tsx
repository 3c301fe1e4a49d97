import {
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  signInCodeSchema,
  type Identifier,
} from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, type ErrorMessages } from '../../api/error-messages.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useRequestCode } from './use-request-code.ts';

interface CodeFormProps {
  identifier: Identifier;
  isSubmitting: boolean;
  submitError: Error | null;
  errorMessages: ErrorMessages;
  onSubmit: (code: string) => void;
}

/** A screen that asks for the code sent to `identifier`, and submits it once it is complete. */
export function CodeForm({
  identifier,
  isSubmitting,
  submitError,
  errorMessages,
  onSubmit,
}: CodeFormProps): ReactElement {
  const requestCode = useRequestCode();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const submitMessage = submitError ? getErrorMessage(submitError, errorMessages) : undefined;
  const errorMessage = signInCodeSchema.safeParse(text).error?.issues[0]?.message ?? submitMessage;

  const submitCode = (codeText: string): void => {
    const { data: code } = signInCodeSchema.safeParse(codeText);
    setSubmittedText(codeText);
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
      onError: (error) => showToast({ message: getErrorMessage(error, errorMessages) }),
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
        error={text === submittedText ? errorMessage : undefined}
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
