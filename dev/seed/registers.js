import { aCollective, aHousehold, aMember } from '../records.js';
import { FAMILIES, GROUPS, HAMLETS, MEN, WOMEN } from './words.js';

/** A believable `{ household, members }`. The first member is always a grown woman. */
export function inventFamily(dice, villageId, registeredOn) {
	const { surname, category } = dice.pick(FAMILIES);
	const usedGivenNames = new Set();
	function pickUniqueName(sex) {
		const givenNames = sex === 'f' ? WOMEN : MEN;
		const givenName = dice.pick(givenNames.filter((name) => !usedGivenNames.has(name)));
		usedGivenNames.add(givenName);
		return `${givenName} ${surname}`;
	}
	const [wife, husband] = [pickUniqueName('f'), dice.chance(0.8) && pickUniqueName('m')];
	const born = Number(registeredOn.slice(0, 4)) - dice.between(30, 55);

	const household = aHousehold(villageId, {
		headName: husband || wife,
		category,
		phone: dice.chance(0.7) ? `90000${dice.between(10000, 99999)}` : null,
		landAcres: dice.between(0, 16) / 4,
		hamlet: dice.pick(HAMLETS),
		lat: dice.between(2300000, 2310000) / 100000,
		lng: dice.between(8450000, 8460000) / 100000,
		registeredOn,
	});
	const person = (name, sex, birthYear, relation, flags) =>
		aMember(household, { name, sex, birthYear, relation, ...flags });
	const children = Array.from({ length: dice.between(1, 4) }, () => dice.pick(['f', 'm']));

	const members = [
		person(wife, 'f', born, husband ? 'spouse' : 'head', {
			isTechnician: dice.chance(0.06),
			isEntrepreneur: dice.chance(0.11),
		}),
		...(husband ? [person(husband, 'm', born - dice.between(0, 6), 'head')] : []),
		...children.map((sex) =>
			person(pickUniqueName(sex), sex, born + dice.between(20, 29), 'child'),
		),
	];
	return { household, members };
}

/** The `index`th collective of a project that has run for these months. */
export function inventCollective(dice, index, members, months) {
	const type = dice.pick(['shg', 'shg', 'shg', 'cig', 'jlg']);
	const ending = { shg: 'Mahila Samuh', cig: 'Utpadak Samuh', jlg: 'Sajha Samuh' }[type];
	const bankLinked = dice.chance(0.65);
	return aCollective(members, {
		name: `${GROUPS[index % GROUPS.length]} ${ending}`,
		type,
		formedOn: `${months[0].slice(0, 4) - dice.between(1, 4)}-0${dice.between(1, 9)}-${dice.between(10, 28)}`,
		bankLinked,
		bankLinkedOn: bankLinked ? `${dice.pick(months)}-01` : null,
	});
}
