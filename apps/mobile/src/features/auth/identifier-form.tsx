import { parseIdentifier, type Identifier, type IdentifierKind } from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { getErrorMessage, type ErrorMessages } from '../../api/error-messages.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';

const FIELDS = {
  email: {
    title: "What's your email?",
    invalidMessage: 'Enter an email address, like name@example.com.',
    inputProps: { label: 'Email', keyboardType: 'email-address', autoComplete: 'email' },
  },
  phone: {
    title: "What's your number?",
    invalidMessage: 'Enter your full number. For another country, start with + and its code.',
    inputProps: { label: 'Phone number', keyboardType: 'phone-pad', autoComplete: 'tel' },
  },
} as const;

interface IdentifierFormProps {
  kind: IdentifierKind;
  isSubmitting: boolean;
  submitError: Error | null;
  errorMessages: ErrorMessages;
  onSubmit: (identifier: Identifier) => void;
}

/** A screen that asks where to send a code. */
export function IdentifierForm({
  kind,
  isSubmitting,
  submitError,
  errorMessages,
  onSubmit,
}: IdentifierFormProps): ReactElement {
  const { device } = useServices();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const { title, invalidMessage, inputProps } = FIELDS[kind];
  const identifier = parseIdentifier(text, device.getRegionCode());
  const isValid = identifier?.kind === kind;
  const submitMessage = submitError ? getErrorMessage(submitError, errorMessages) : undefined;
  const errorMessage = isValid ? submitMessage : invalidMessage;

  const submitIdentifier = (): void => {
    setSubmittedText(text);
    if (isValid && !isSubmitting) {
      onSubmit(identifier);
    }
  };

  return (
    <Screen
      footer={<Button label="Send code" isLoading={isSubmitting} onPress={submitIdentifier} />}
    >
      <Text variant="title">{title}</Text>
      <Text color="textMuted">We'll send you a code. Other members never see this.</Text>
      <TextField
        {...inputProps}
        value={text}
        onChangeText={setText}
        error={text === submittedText ? errorMessage : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitIdentifier}
      />
    </Screen>
  );
}
