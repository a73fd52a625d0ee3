const password = 'gramlekha-dev';

/** The people of the sample project. Each has the first `villageCount` of its villages. */
export const DEV_LOGINS = {
	worker: {
		name: 'Anita Toppo',
		role: 'field',
		email: 'worker@example.org',
		password,
		villageCount: 4,
	},
	supervisor: {
		name: 'Rekha Minz',
		role: 'supervisor',
		email: 'supervisor@example.org',
		password,
		villageCount: 6,
	},
	admin: { name: 'Farah Ansari', role: 'admin', email: 'admin@example.org', password },
};
