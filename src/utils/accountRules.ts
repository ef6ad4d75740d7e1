/** The server's minimum. */
export const MIN_PASSWORD_LENGTH = 10;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/;

// Each function returns true, or the text to show beside the field, as react-hook-form expects.

export function validateEmail(text: string): true | string {
  return EMAIL_PATTERN.test(text.trim()) || 'Enter an email address such as sam@company.com.';
}

export function validateNewPassword(text: string): true | string {
  return text.length >= MIN_PASSWORD_LENGTH || `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
}

export function validateName(text: string): true | string {
  return text.trim() !== '' || 'Enter a name.';
}
