import { ApiError } from '../../../api/client.js';

const fail = (code) => Promise.reject(new ApiError({ code }));

/** What can become of a request. Each takes `send`, which really makes it, then its arguments. */
export const FATES = {
	delivered: (send) => send(),
	requestLost: () => fail('unreachable'),
	replyLost: (send) => send().then(() => fail('timeout')),
	sentTwice: async (send) => (await Promise.all([send(), send()]))[1],
};

/** The fate of a request during which the user does something. */
export const meanwhile = (action) => async (send) => {
	const reply = await send();
	await action();
	return reply;
};

/** Stands between the engine and its API: logs each call and deals it the fate planned for it. */
export function createLink() {
	const plans = { push: [], pull: [], uploadPhoto: [] };
	const link = {
		calls: [],
		pageSize: Infinity,
		/** Sets the fates of the next calls of a method. Later ones are delivered. */
		plan: (method, ...fates) => (plans[method] = fates),
		callsOf: (method) => link.calls.filter((call) => call.method === method),
		wrap(api) {
			function call(method, ...args) {
				link.calls.push({ method, args });
				const fate = plans[method].shift() ?? FATES.delivered;
				return fate(() => api[method](...args), ...args);
			}
			return {
				push: (...args) => call('push', ...args),
				pull: (query, signal) =>
					call('pull', { ...query, limit: Math.min(query.limit, link.pageSize) }, signal),
				uploadPhoto: (...args) => call('uploadPhoto', ...args),
			};
		},
	};
	return link;
}
