/** The ways in which a test cuts a phone off. The app at `url` still opens and reloads in each. */
export function controlConnection(context, url) {
	const isApi = ({ href }) => href.startsWith(`${url}/api/`);
	const isAppFile = (address) => !isApi(address);
	const installed = async (route) => route.fulfill({ response: await route.fetch() });

	return {
		/** No signal, and the app is told so. */
		async goOffline() {
			// A file still on its way when the phone closes fails nothing.
			await context.route(isAppFile, (route) => installed(route).catch(() => {}));
			await context.setOffline(true);
		},
		async goOnline() {
			await context.setOffline(false);
			await context.unroute(isAppFile);
		},

		/** A signal, but the server cannot be reached. */
		blockApi: () => context.route(isApi, (route) => route.abort()),
		unblockApi: () => context.unroute(isApi),
	};
}
