const MB = 1024 * 1024;

/** Every stated limit. Forms, the importer and the server refuse past the same figures. */
export const LIMITS = {
	nameLength: { min: 2, max: 80 },
	shortTextLength: 200,
	longTextLength: 20_000,
	firstYear: 1920,
	landAcres: 500,
	count: 5000,
	rupees: 100_000_000,
	collectiveMinimum: 5,
	memberList: 500,
	storyPhotos: 3,
	photoBytes: 5 * MB,
	bodyBytes: MB,
	pushChanges: 500,
	pushBytes: 5 * MB,
	pullPage: 2000,
	villagesOnPhone: 25,
	importBytes: 20 * MB,
	importRows: 100_000,
	formulaLength: 1000,
	periodMonths: 120,
	passwordLength: { min: 8, max: 200 },
	wrongAttempts: 10,
	attemptMinutes: 15,
	idleDays: 90,
};

/** A byte limit in the megabytes that messages name. */
export const inMegabytes = (bytes) => bytes / MB;
