/** Has a code mailed. It succeeds whether or not the address has an account. */
export async function requestCode(client, { email }) {
	await client.post('/auth/forgot-password', { email });
}

export async function setPassword(client, { email, code, password }) {
	await client.post('/auth/set-password', { email, code, password });
}

export async function changePassword(client, { currentPassword, password }) {
	await client.post('/auth/change-password', { currentPassword, password });
}

/** The projects that this account can switch to, as `{ id, name, activeFrom, role }`. */
export const listProjects = async (client) => (await client.get('/auth/projects')).data.projects;
