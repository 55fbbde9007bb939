import type { SignInResult } from '../types/backend';

export const SIGN_IN_FAILURE_MESSAGES: Record<Exclude<SignInResult, 'success'>, string> = {
  wrongCredentials: 'E-mail or password is incorrect.',
  networkFailure: 'Can’t reach the school. Check your connection and try again.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes, or reset your password.',
  accountDisabled: 'This account has been turned off. Please contact the school.',
  unknownFailure: 'Signing in didn’t work this time. Please try again.',
};

export const normalizeEmail = (email: string): string => email.trim().toLowerCase();

export const PASSWORD_RULES = { required: 'Enter your password.' };
