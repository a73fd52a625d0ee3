import { ENTITIES } from '../schemas/entities.js';

/** Whether records of this type note where they were saved. */
export const takesLocation = (entity) =>
	['location', 'lat'].some((name) => name in ENTITIES[entity].fields);

/** A record's `{ lat, lng }`, or null. */
export const pointOf = ({ location, lat, lng }) => location ?? (lat == null ? null : { lat, lng });

/** Whether a record, as the phone's store gives it, may be changed in its form. */
export function isEditable(entity, { status, reviewState, syncState }) {
	if (status === 'retired') return false;
	return !ENTITIES[entity].reviewed || reviewState === 'returned' || syncState !== 'synced';
}

/** Whether a record may be retired from the phone. An approved one needs a reviewer, online. */
export const isRetirable = ({ status, reviewState }) =>
	status !== 'retired' && reviewState !== 'approved';
