import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreQuery } from '@/hooks/useRecords';
import { useRules } from '@/hooks/useSetup';
import { ageOf } from '@/lib/ages';
import { unique } from '@/lib/collections';
import { joinParts } from '@/lib/format';
import { readPeople } from '@/lib/rosters';

/**
 * A query of members as options, by name, each with her household and age. They are those `among`
 * some ids or else those of `villageId`, together with any who were `chosen` at the start.
 */
export function useMemberOptions({ villageId, among, chosen = [] }) {
	const { t } = useTranslation();
	const { today } = useRules();
	const [chosenAtStart] = useState(chosen);
	const wanted = among
		? { ids: unique([...among, ...chosenAtStart]) }
		: { villageId, ids: chosenAtStart };
	const select = useCallback(
		(people) => {
			// Translating once and filling in is far quicker than a look-up for each of 1,500 people.
			const [home, age] = [t('forms.householdOf', { name: '#' }), t('forms.age', { years: '#' })];
			const fill = (text, part) => text.replace('#', () => part);
			return people.map(({ member, household }) => ({
				member,
				value: member.id,
				label: member.name,
				detail: joinParts(
					household && fill(home, household.headName),
					fill(age, ageOf(member.birthYear, today)),
				),
			}));
		},
		[t, today],
	);
	const read = (store) => readPeople(store, wanted);
	return useStoreQuery(['people', wanted], ['member', 'household'], read, { select });
}
