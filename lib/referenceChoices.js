/** The registers that a session or story can point to. */
import { indexById } from './collections.js';
import { joinParts } from './format.js';
import { ownName } from './recordText.js';

const { compare } = new Intl.Collator('en-IN', { numeric: true });

async function readOfType(store, entity, { villageId, chosen }) {
	const listed = await store.list(entity, { villageId });
	const isListed = listed.some(({ id }) => id === chosen);
	const kept = chosen && !isListed && (await store.get(entity, chosen, { villageId }));
	const homes = indexById(entity === 'member' ? await store.list('household', { villageId }) : []);
	return listed
		.concat(kept || [])
		.sort((a, b) => compare(ownName(a), ownName(b)))
		.map((record) => ({ entity, record, home: homes.get(record.householdId) }));
}

/**
 * `{ entity, record, home? }` for a village's registers of some types, and for the one already
 * `chosen` even if it has since been retired or moved.
 */
export async function readChoices(store, entities, place) {
	if (!place.villageId) return [];
	return (await Promise.all(entities.map((entity) => readOfType(store, entity, place)))).flat();
}

const DETAILS = {
	household: ({ record }) => joinParts(record.hamlet, record.phone),
	member: ({ record, home }, { t, rules }) =>
		joinParts(
			home && t('forms.householdOf', { name: home.headName }),
			t('forms.age', { years: rules.today.slice(0, 4) - record.birthYear }),
		),
	collective: ({ record }, { format }) => format.choice('collectiveType', record.type),
	cohort: (_choice, { t }) => t('records.entity.cohort'),
};

/** Choices as a dropdown's options, each with what tells it from a namesake. */
export const asOptions = (choices, words) =>
	choices.map((choice) => ({
		value: choice.record.id,
		label: ownName(choice.record),
		detail: DETAILS[choice.entity](choice, words),
	}));
