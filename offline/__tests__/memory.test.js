import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aChange, aMeeting } from '../../dev/records.js';
import { monthsBetween } from '../../lib/dates.js';
import { shelfBucket } from '../layout.js';
import { assertMatchesServer, withServer } from './support/field.js';

const MONTHS = monthsBetween('2024-01', '2024-12');

const createFixture = withServer();

/** A phone that has yet to pull one meeting for each of `MONTHS`, one record a page. */
async function createHistoryFixture() {
	const fixture = await createFixture({ activeFrom: '2024-01-01' });
	const meetings = MONTHS.map((month) => aMeeting(fixture.rampur, { date: `${month}-05` }));
	await fixture.supervisor.push(meetings.map((meeting) => aChange('meeting', meeting)));
	fixture.phone.link.pageSize = 1;
	return fixture;
}

/** Syncs, and returns the largest number of meeting buckets that were in memory after a page. */
async function measurePeakBucketCount({ phone, rampur }) {
	const { db } = phone.store.internals;
	const bucketNames = MONTHS.map((month) => shelfBucket('meeting', rampur, month));
	const bucketCounts = [];
	phone.engine.subscribe(() => bucketCounts.push(bucketNames.filter(db.isLoaded).length));
	await phone.sync();
	return Math.max(...bucketCounts);
}

test('a long pull keeps only the buckets of its latest page in memory', async () => {
	const fixture = await createHistoryFixture();

	assert.equal(await measurePeakBucketCount(fixture), 1);
	await assertMatchesServer(fixture.phone, fixture.worker);
});

test('a restart ends without loading the whole history', async () => {
	const fixture = await createHistoryFixture();
	await fixture.phone.sync();
	await fixture.assign(fixture.worker, [fixture.rampur, fixture.sonpur]);

	// The final scan reuses the buckets of the last two pages.
	assert.equal(await measurePeakBucketCount(fixture), 2);
	await assertMatchesServer(fixture.phone, fixture.worker);
});
