/** Stores a story's photo. The first upload of a name stands. */
export const insertPhoto = (db, storyId, { name, contentType, bytes }) =>
	db.query(
		`INSERT INTO story_photos (story_id, name, content_type, bytes) VALUES ($1, $2, $3, $4)
		ON CONFLICT DO NOTHING`,
		[storyId, name, contentType, bytes],
	);

export async function findPhoto(db, storyId, name) {
	const { rows } = await db.query(
		'SELECT content_type AS "contentType", bytes FROM story_photos WHERE story_id = $1 AND name = $2',
		[storyId, name],
	);
	return rows[0];
}

/** A Map from the id of each story among these to the photos that it lists and still lacks, if any. */
export async function findMissingPhotos(db, ids) {
	const { rows } = await db.query(
		`SELECT id, array_agg(listed) AS names FROM stories, unnest(photo_paths) listed
		WHERE id = ANY ($1)
			AND NOT EXISTS (SELECT FROM story_photos WHERE story_id = id AND name = listed)
		GROUP BY id`,
		[ids],
	);
	return new Map(rows.map(({ id, names }) => [id, names]));
}
