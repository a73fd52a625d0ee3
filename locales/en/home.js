export default {
	catchUp: '{{month}}: {{due}} still due',
	tools: 'Other tools',
	project: 'Project',
	admin: 'Admin',
	drafts_one: '{{count}} draft to finish',
	drafts_other: '{{count}} drafts to finish',
	returned: {
		all: 'See all {{count}} returned',
		emptyTitle: 'Nothing to correct',
		emptyMessage: 'A record that a supervisor sends back will show here.',
	},
	steps: {
		firstSync: {
			title: 'Getting your villages',
			message: 'Stay where there is a signal until this ends. After that, forms work without one.',
		},
		needsSignal: {
			title: 'Your records have not all arrived',
			message: 'Find a signal and tap Sync now. It goes on from where it stopped.',
		},
		noVillage: {
			title: 'You have no village yet',
			message: 'Ask your administrator to give you one. Then tap Sync now.',
		},
		addVillages: {
			title: 'Set up your project',
			message: 'Add its villages first, then the people who work in them.',
			action: 'Start setting up',
		},
		addHousehold: {
			title: 'Start with a household',
			message: 'Add households and their members. Groups and monthly entries come after that.',
			action: 'Add the first household',
		},
	},
};
