/** A `collection` is `villages`, `users`, `indicators`, `templates` or, by id only, `projects`. */

/** Every row, retired ones too. */
export const listRows = async (client, collection) =>
	(await client.get(`/admin/${collection}`)).data[collection];

export const addRow = async (client, collection, fields) =>
	(await client.post(`/admin/${collection}`, fields)).data;

/** Changes the given fields and no others. */
export const changeRow = async (client, collection, id, fields) =>
	(await client.patch(`/admin/${collection}/${id}`, fields)).data;

/** Gives `{ invitation }`: `sent`, or the error code of why the mail did not go. */
export const inviteUser = async (client, id) =>
	(await client.post(`/admin/users/${id}/invite`)).data;

export const readProject = async (client, id) => (await client.get(`/admin/projects/${id}`)).data;

export const cloneProject = async (client, id, fields) =>
	(await client.post(`/admin/projects/${id}/clone`, fields)).data;
