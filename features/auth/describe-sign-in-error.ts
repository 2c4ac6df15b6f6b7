import { MIN_PASSWORD_LENGTH } from '@/domain/account/account-fields';
import { getErrorCode } from '@/services/error-code';

const WRONG_CREDENTIALS = "That email and password don't match. Check them, or reset your password.";
const UNUSABLE_LINK = 'That link has expired or was already used. Ask for a new one.';

/** Production reports `invalid-credential` where the emulator reports `user-not-found` or `wrong-password`. */
const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'This email already has an account. Sign in with your email instead.',
  'auth/invalid-email': "That email address doesn't match. Check it and try again.",
  'auth/weak-password': `Choose a stronger password, with at least ${MIN_PASSWORD_LENGTH} characters.`,
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/expired-action-code': UNUSABLE_LINK,
  'auth/invalid-action-code': UNUSABLE_LINK,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, then try again.',
  'auth/user-disabled': 'This account has been disabled. You can keep studying as a guest.',
  'account/load-failed':
    "We couldn't load your account. You're still a guest and nothing is lost. Sign in again in a moment.",
};

export function describeSignInError(error: unknown): string {
  return (
    MESSAGES[getErrorCode(error) ?? ''] ??
    "We couldn't reach the sign-in service. Try again, or keep studying as a guest."
  );
}
