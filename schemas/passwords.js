import { z } from 'zod';

import { foldText } from '../lib/text.js';
import { emailSchema, newPasswordSchema, signInSchema } from './account.js';
import { orRequired } from './fields.js';

export const CODE_DIGITS = 10;

const codeSchema = z
	.string(orRequired('code_digits'))
	.overwrite((typed) => foldText(typed).replace(/[ -]/g, ''))
	.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'code_digits');

export const codeRequestSchema = z.object({ email: emailSchema }, 'invalid_value');

export const setPasswordSchema = codeRequestSchema.extend({
	code: codeSchema,
	password: newPasswordSchema,
});

export const changePasswordSchema = z.object(
	{ currentPassword: signInSchema.shape.password, password: newPasswordSchema },
	'invalid_value',
);
