import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Column, layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Text variant="small" color="primary" role="alert">
      {message}
    </Text>
  ) : null;
}

export interface FieldProps {
  label: string;
  /** Displayed opposite the label: the current value or a character count. */
  valueText?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, valueText, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap={8}>
      <Row justify="space-between" style={layoutStyles.wrap}>
        <Text variant="bodyStrong" style={layoutStyles.shrink}>
          {label}
        </Text>
        {valueText ? (
          <Text variant="small" color="textMuted">
            {valueText}
          </Text>
        ) : null}
      </Row>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
