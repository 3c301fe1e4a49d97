export interface CodeSender {
  /** Delivers `code` to `identifier`, a normalized email address or an E.164 phone number. */
  sendCode(identifier: string, code: string): Promise<void>;
}
