import { z } from 'zod';

import { longText } from './fields.js';

/** What a reviewer writes to send a record back. */
export const returnSchema = z.object({ comment: longText().schema() });

const isActiveIn = (states) => (record) =>
	record.status === 'active' && states.includes(record.reviewState);

const APPLIES_TO = {
	approve: isActiveIn(['submitted']),
	return: isActiveIn(['submitted', 'approved']),
	retire: ({ status }) => status === 'active',
	restore: ({ status }) => status === 'retired',
};

/** Whether a record's state lets a reviewer `approve`, `return`, `retire` or `restore` it. */
export const canReview = (action, record) => APPLIES_TO[action](record);
