import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/context/DeviceProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { openForm } from '@/lib/formOpening';
import { readUsualVillage } from '@/lib/usualVillage';

/**
 * Reads what a record form opens on, once per id, so that a later pull never moves its base.
 * Only a read-only record is read again, since a reviewer may return it meanwhile.
 * It has the shape of a query, and `reopen(id)` turns the same form to another draft or record.
 */
export function useFormOpening(options, onOpened) {
	const { store } = useWorkspace();
	const { storage, newId } = useDevice();
	const routeId = options.id || undefined;
	const [target, setTarget] = useState({ routeId, id: routeId });
	const [outcome, setOutcome] = useState({});
	if (target.routeId !== routeId) setTarget({ routeId, id: routeId });

	const open = useEffectEvent((id) => {
		const usualVillageId = () => readUsualVillage(storage, store.setup());
		return openForm({ store, newId, usualVillageId }, { ...options, id });
	});
	const settle = useEffectEvent((result) => {
		if (result.target !== target) return;
		if (result.data) onOpened(result.data);
		setOutcome(result);
	});

	const load = useEffectEvent(() =>
		open(target.id).then(
			(data) => settle({ target, data }),
			(error) => settle({ target, error }),
		),
	);

	const isPending = outcome.target !== target;
	const { data, error } = isPending ? {} : outcome;
	const watched = data?.readOnly && options.entity;
	useEffect(() => void load(), [target]);
	useEffect(() => store.subscribe((topics) => topics.has(watched) && load()), [store, watched]);

	const reopen = (id) => setTarget({ routeId, id });
	return {
		data,
		error,
		isPending,
		isError: Boolean(error),
		reopen,
		refetch: () => reopen(target.id),
	};
}
