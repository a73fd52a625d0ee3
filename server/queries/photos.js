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

/** Whether every photo that a story lists has been uploaded. */
export async function hasAllPhotos(db, { id, photoPaths }) {
	const sql = 'SELECT count(*) FROM story_photos WHERE story_id = $1 AND name = ANY ($2)';
	return (await db.query(sql, [id, photoPaths])).rows[0].count === photoPaths.length;
}
