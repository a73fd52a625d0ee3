import * as field from './fields.js';

export const member = {
	name: 'member',
	parent: 'householdId',
	fields: {
		householdId: field.reference(() => ['household']),
		name: field.name(),
		sex: field.choice('sex', ['f', 'm', 'other']),
		birthYear: field.birthYear(),
		relation: field.option('relations'),
		isTechnician: field.flag(),
		isEntrepreneur: field.flag(),
		registeredOn: field.date(),
	},
};
