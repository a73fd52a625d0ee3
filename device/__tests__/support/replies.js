/** Stands where a link goes silent. */
export const never = () => new Promise(() => {});

/** Stands where a link is cut. */
export const cut = () => Promise.reject(new Error('unexpected end of stream'));

/** A reply to `fetch`. Each chunk is text, or a function whose promise gives text. */
export function reply({ status = 200, type = 'application/zip', headers, chunks }) {
	const left = [...chunks];
	const next = async () => (typeof left[0] === 'function' ? left.shift()() : left.shift());
	const read = async () =>
		left.length > 0 ? { value: new TextEncoder().encode(await next()) } : { done: true };
	return {
		status,
		ok: status < 300,
		headers: new Headers({ 'content-type': type, ...headers }),
		text: next,
		body: { getReader: () => ({ read }) },
	};
}
