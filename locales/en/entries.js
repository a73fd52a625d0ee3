export default {
	state: { due: 'Due', done: 'Done', notDue: 'Not due' },
	due: '{{due}} due',
	progress: {
		collective_progress_one: '{{done}} of {{total}} group',
		collective_progress_other: '{{done}} of {{total}} groups',
		technician_one: '{{done}} of {{total}} person',
		technician_other: '{{done}} of {{total}} people',
		program_household_one: '{{done}} of {{total}} household',
		program_household_other: '{{done}} of {{total}} households',
	},
	nobodyDue: 'None due in this month',
	summary: {
		balances: 'Savings {{savings}} · Loans {{loans}}',
		answers_one: '{{count}} answer',
		answers_other: '{{count}} answers',
	},
	history: {
		title: 'Monthly entries',
		add: 'New entry',
		gaps_one: '{{count}} month due',
		gaps_other: '{{count}} months due',
		noGaps: 'No gaps',
		savings: 'Savings by month',
		empty: 'No entry in these months. Tap a month to fill it in.',
		older: 'Show older months',
	},
	empty: {
		collective_progress: {
			title: 'No groups here yet',
			message: 'Add a collective. It is then due here every month.',
			action: 'Go to Collectives',
		},
		technician: {
			title: 'No technicians or entrepreneurs here yet',
			message: 'Open a household and mark a member as a technician or an entrepreneur.',
			action: 'Go to Households',
		},
		program_household: {
			title: 'No households here yet',
			message: 'Add a household. It is then due here every month.',
			action: 'Go to Households',
		},
	},
	noQuestions: 'There are no household questions yet. Ask your administrator to add some.',
	retiredSubject: '{{name}} is retired',
	lastMonth: 'Last month',
	reuse: '{{when}}: {{value}}. Use for {{field}}',
	jump: {
		up: 'Much more than {{value}} in {{month}}. Check it. You can still save.',
		down: 'Much less than {{value}} in {{month}}. Check it. You can still save.',
	},
	hint: {
		savingsTotal: 'All savings so far, at the end of the month',
		loansOutstanding: 'Still to be repaid, at the end of the month',
	},
	noLongerAsked: 'No longer asked. The answer is kept.',
	exists: 'This month already has an entry. You are changing it.',
	move: {
		title: 'Which month is your typing for?',
		message: 'If it is for {{from}}, it waits in Drafts.',
	},
	finished: {
		title: '{{month}} is done',
		village: 'Nothing more is due in {{village}}.',
		everywhere: 'Nothing more is due in this list.',
		elsewhere: 'Go on to {{village}}',
	},
};
