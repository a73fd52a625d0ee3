/** The server's address, which a release accepts only if traffic to it is encrypted. */
export function requireHttps(url) {
	if (!/^https:\/\/[^\s/]+\S*$/i.test(url ?? '')) {
		throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${url ?? ''}".`);
	}
	return url;
}
