export default {
	language: 'Language',
	theme: 'Screen colours',
	themes: {
		system: 'As phone',
		light: 'Light',
		dark: 'Dark',
	},
	account: 'Account',
	sync: 'Sync',
	waiting: '{{count}} waiting',
	retired: 'Retired records',
	villages: 'Villages on this phone',
	projects: 'Switch project',
	password: 'Change password',
	drafts: {
		title: 'Drafts',
		about: 'These are only on this phone. Finish and save one to send it.',
		new: 'New',
		change: 'Unsaved change',
		emptyTitle: 'No drafts',
		emptyMessage: 'A form that you leave halfway waits for you here.',
	},
	signOut: {
		action: 'Sign out',
		title: 'Sign out?',
		message: 'You will need a signal to sign in again.',
		unsent_one:
			'1 record has not been sent. It stays on this phone and goes when you next sign in.',
		unsent_other:
			'{{count}} records have not been sent. They stay on this phone and go when you next sign in.',
	},
};
