export default {
	new: 'New collective',
	edit: 'Edit collective',
	changeMembers: 'Change members',
	memberCount_one: '1 member',
	memberCount_other: '{{count}} members',
	list: {
		search: 'Search by name',
		count_one: '1 collective',
		count_other: '{{count}} collectives',
		emptyTitle: 'No collectives yet',
		emptyMessage: 'Add the first group. It needs no signal.',
	},
	form: {
		minimum: 'Tick {{minimum}} or more.',
		villageFirst: 'Choose the village first.',
		addPerson: 'Add a missing person',
		tickNewcomers: 'The household is saved. Now tick who is in this collective.',
	},
	tooFew: {
		title: 'Too few members',
		message: 'Active members: {{number}}. A collective needs at least {{minimum}}.',
		follows: '{{name}} will have too few active members.',
	},
};
