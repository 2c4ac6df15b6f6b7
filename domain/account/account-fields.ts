import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/learner/settings';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an email address like name@example.com.' }));

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const displayNameSchema = z
  .string()
  .trim()
  .refine((name) => [...name].length <= MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);
