import { APP_NAME } from '@overlap/domain';

const CODE_LIFETIME_MINUTES = 10;

/** Autofill looks for digits beside the word "code". The text is ASCII and fits in one SMS. */
export function buildCodeMessage(code: string): { subject: string; text: string } {
  const subject = `Your ${APP_NAME} verification code`;
  return {
    subject,
    text: `${subject} is ${code}.\nIt expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
  };
}
