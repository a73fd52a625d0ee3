import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useStoreQuery } from '@/hooks/useRecords';
import { useRules, useSetup } from '@/hooks/useSetup';
import { ownName } from '@/lib/recordText';
import { ACTIVITY_NAMES, ENTITY_NAMES, referencesOf } from '@/schemas/entities';

const REGISTERS = ENTITY_NAMES.filter((name) => !ACTIVITY_NAMES.includes(name));

async function readName(store, { id, to }) {
	const found = await Promise.all(to.map((entity) => store.get(entity, id)));
	return [id, ownName(found.find(Boolean) ?? {})];
}

function useStoredNames(references) {
	const readNames = async (store) =>
		Object.fromEntries(await Promise.all(references.map((one) => readName(store, one))));
	return useStoreQuery(['names', references.map(({ id }) => id)], REGISTERS, readNames, {
		enabled: references.length > 0,
	});
}

/**
 * What `lib/recordText` needs to put `records` of one type into words. An id's name comes from
 * `names` (`{ [id]: name }`, as from a server reply), or else from the phone's store.
 */
export function useWords(entity, records = [], names) {
	const { t } = useTranslation();
	const format = useFormat();
	const rules = useRules();
	const { allVillages, users } = useSetup();
	const { data: storedNames, isLoading } = useStoredNames(
		records
			.flatMap((record) => (record ? referencesOf(entity, record) : []))
			.filter(({ id }) => id && !names?.[id]),
	);
	return useMemo(() => {
		const nameIn = (list, id) => list.find((one) => one.id === id)?.name;
		const nameOf = (id) =>
			names?.[id] ?? storedNames?.[id] ?? nameIn(allVillages, id) ?? nameIn(users, id);
		return { t, format, rules, nameOf, isLoading };
	}, [t, format, rules, names, storedNames, isLoading, allVillages, users]);
}
