import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { createFieldPlaces } from '@/components/forms/fieldPlaces';

/** React Hook Form's tree of errors as a list of `{ field, code }`. */
function listErrors(node, path = []) {
	if (typeof node?.message === 'string') {
		return [{ field: path.filter((key) => key !== 'root').join('.'), code: node.message }];
	}
	return Object.entries(node ?? {}).flatMap(([key, child]) => listErrors(child, [...path, key]));
}

/**
 * What every form shares: React Hook Form's methods, and `submit(act)`, which runs `act` on valid
 * values, one at a time. An error goes to its field, which is scrolled to, or else to `problem`.
 * `saving` turns true once a submit has run for `savingDelayMs`.
 */
export function useFormCore({ savingDelayMs = 0, ...options }) {
	const methods = useForm({ shouldFocusError: false, ...options });
	const [places] = useState(createFieldPlaces);
	const [problem, setProblem] = useState(null);
	const [saving, setSaving] = useState(false);
	const running = useRef(false);

	function reveal(errors) {
		const shown = errors.map(({ field }) => field).filter(places.has);
		if (shown.length === 0) setProblem(errors[0]);
		else requestAnimationFrame(() => places.scrollToFirst(shown));
	}

	function showFailure(failure) {
		const { field, code, params } = failure;
		if (places.has(field)) methods.setError(field, { type: 'server', message: code, params });
		reveal([failure]);
	}

	async function submit(act) {
		if (running.current) return;
		running.current = true;
		const savingTimer = setTimeout(() => setSaving(true), savingDelayMs);
		setProblem(null);
		await methods
			.handleSubmit(
				(values) => act(values),
				(errors) => reveal(listErrors(errors)),
			)()
			.catch(showFailure);
		running.current = false;
		clearTimeout(savingTimer);
		setSaving(false);
	}

	return { ...methods, places, problem, saving, submit };
}
