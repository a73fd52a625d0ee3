import { z } from 'zod';

import { LIMITS } from '../constants/limits.js';
import { orRequired } from './fields.js';

export const ROLES = ['field', 'supervisor', 'admin'];

/** Whether a user may approve, return and restore records. */
export const isReviewer = ({ role }) => role !== 'field';

export const emailSchema = z
	.string(orRequired('email_format'))
	.trim()
	.toLowerCase()
	.pipe(z.email(orRequired('email_format')).max(254, 'email_format'));

/** A password that is being chosen. */
export const newPasswordSchema = z
	.string(orRequired('password_length'))
	.min(LIMITS.passwordLength.min, 'password_length')
	.max(LIMITS.passwordLength.max, 'password_length');

export const signInSchema = z.object({
	email: emailSchema,
	password: z.string('required').min(1, 'required'),
});
