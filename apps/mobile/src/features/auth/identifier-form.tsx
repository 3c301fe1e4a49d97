import { parseIdentifier, type Identifier, type IdentifierKind } from '@overlap/domain';
import { useState, type ReactElement } from 'react';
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
  submitError: string | undefined;
  onSubmit: (identifier: Identifier) => void;
}

/** A screen that asks where to send a code. */
export function IdentifierForm({
  kind,
  isSubmitting,
  submitError,
  onSubmit,
}: IdentifierFormProps): ReactElement {
  const { device } = useServices();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string>();
  const { title, invalidMessage, inputProps } = FIELDS[kind];

  const submitIdentifier = (): void => {
    const identifier = parseIdentifier(text, device.getRegionCode());
    if (identifier?.kind !== kind) {
      setRejectedText(text);
    } else if (!isSubmitting) {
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
        error={text === rejectedText ? invalidMessage : submitError}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitIdentifier}
      />
    </Screen>
  );
}
