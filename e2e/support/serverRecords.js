import { expect } from '@playwright/test';

/** Pulls all of a test project's records of type `entity` from the server. */
export async function getServerRecords({ admin }, entity) {
	const { records } = await admin.pullAll();
	return records[entity] ?? [];
}

/** Polls until the server's records of type `entity` match `expectedRecords`. */
export const expectServerRecords = (project, entity, expectedRecords) =>
	expect.poll(() => getServerRecords(project, entity)).toMatchObject(expectedRecords);
