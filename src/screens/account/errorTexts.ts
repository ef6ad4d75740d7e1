import type { ErrorTexts } from '../../utils/describeError';

export const SIGNED_OUT_ERROR_TEXTS: ErrorTexts = {
  offline: 'The server cannot be reached. Check your signal and the server address.',
  invalidCode:
    'This code is wrong, has expired or has been used. Check it, or get a new one from your administrator or with “Forgot password?”.',
};
