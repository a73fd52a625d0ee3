// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule refers to.
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * `useMutation` whose `mutate` ignores a call while the previous one is in flight. `isPending`
 * cannot stop a double tap, because it reaches the component in a later task. `mutateAsync` is not
 * guarded.
 */
export function useGuardedMutation(options) {
	const mutation = useMutation(options);
	const isInFlight = useRef(false);

	async function mutate(variables, callbacks) {
		if (isInFlight.current) return;
		isInFlight.current = true;
		// A failure is reported through `error` and `onError`.
		await mutation.mutateAsync(variables, callbacks).catch(() => {});
		isInFlight.current = false;
	}

	return { ...mutation, mutate };
}
