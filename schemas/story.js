import { z } from 'zod';

import * as field from './fields.js';

export const story = {
	name: 'story',
	fields: {
		date: field.date(),
		title: field.shortText(),
		body: field.longText(),
		linkedType: field.choice('linkedType', ['household', 'member', 'collective']),
		linkedId: field.reference(({ linkedType }) => [linkedType]),
		photoPaths: field.photos(),
		consent: { kind: 'flag', schema: () => z.literal(true, 'consent_required') },
	},
};
