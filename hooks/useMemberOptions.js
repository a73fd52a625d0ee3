import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreQuery } from '@/hooks/useRecords';
import { useRules } from '@/hooks/useSetup';
import { indexById } from '@/lib/collections';
import { joinParts } from '@/lib/format';

const { compare } = new Intl.Collator();

async function readPeople(store, { villageId, among, alsoIds }) {
	const filter = among ? {} : { villageId };
	const [members, households] = await Promise.all([
		store.list('member', filter),
		store.list('household', filter),
	]);
	const homes = indexById(households);
	const wanted = among && new Set([...among, ...alsoIds]);
	return members
		.filter(({ id }) => !wanted || wanted.has(id))
		.map((member) => ({ member, headName: homes.get(member.householdId)?.headName }))
		.sort((a, b) => compare(a.member.name, b.member.name));
}

/**
 * A query of members as options, by name, each with her household and age. They are those of
 * `villageId`, or those `among` some ids together with any who were `chosen` at the start.
 */
export function useMemberOptions({ villageId, among, chosen = [] }) {
	const { t } = useTranslation();
	const year = Number(useRules().today.slice(0, 4));
	const [chosenAtStart] = useState(chosen);
	const wanted = among ? { among, alsoIds: chosenAtStart } : { villageId };
	const select = useCallback(
		(people) => {
			// Translating once and filling in is far quicker than a look-up for each of 1,500 people.
			const [household, age] = [
				t('forms.householdOf', { name: '#' }),
				t('forms.age', { years: '#' }),
			];
			const fill = (text, part) => text.replace('#', () => part);
			return people.map(({ member, headName }) => ({
				value: member.id,
				label: member.name,
				detail: joinParts(
					headName && fill(household, headName),
					fill(age, year - member.birthYear),
				),
			}));
		},
		[t, year],
	);
	const read = (store) => (among || villageId ? readPeople(store, wanted) : []);
	return useStoreQuery(['people', wanted], ['member', 'household'], read, { select });
}
