import { APP_NAME, MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@overlap/domain';

const CODE_LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

/** Autofill looks for digits beside the word "code". The text is ASCII and fits in one SMS. */
export function buildCodeMessage(code: string): { subject: string; text: string } {
  const subject = `Your ${APP_NAME} verification code`;
  return {
    subject,
    text: `${subject} is ${code}.\nIt expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
  };
}
