import { optionsFrom } from './settings.js';

const LATEST = 'latest(program_household)';

/** The share of the households that answered a question whose answer meets a condition. */
const shareOf = (code, condition) => ({
	code,
	unit: '%',
	formula: `100 * count(${LATEST}, ${condition}) / count(${LATEST}, ${code} != null)`,
});

const yesOrNo = (code, en, hi) => ({
	...shareOf(code, code),
	question: { type: 'yes_no', label: { en, hi } },
});

/** The preloaded indicators that carry a question of the program household tracker. */
export const QUESTION_INDICATORS = [
	{
		name: 'Households with a kitchen garden',
		nameHi: 'सब्ज़ी की बाड़ी वाले परिवार',
		...yesOrNo('kitchen_garden', 'Is a kitchen garden growing?', 'क्या सब्ज़ी की बाड़ी लगी है?'),
	},
	{
		name: 'Households with enough food all month',
		nameHi: 'पूरे महीने भरपेट खाने वाले परिवार',
		...yesOrNo('enough_food', 'Was there enough food all month?', 'क्या पूरे महीने भरपेट खाना मिला?'),
	},
	{
		name: 'Households where a woman used her bank account',
		nameHi: 'परिवार जिनमें महिला ने अपना खाता चलाया',
		...yesOrNo(
			'woman_used_account',
			'Did a woman use her own bank account?',
			'क्या किसी महिला ने अपना बैंक खाता चलाया?',
		),
	},
	{
		name: 'Households where women share money decisions',
		nameHi: 'परिवार जिनमें पैसे के फ़ैसलों में महिला शामिल है',
		...shareOf('money_decisions', "money_decisions != 'man'"),
		question: {
			type: 'choice',
			label: { en: 'Who decided on large spending?', hi: 'बड़े खर्च का फ़ैसला किसने लिया?' },
			options: optionsFrom({
				woman: ['A woman', 'महिला ने'],
				both: ['Both together', 'दोनों ने मिलकर'],
				man: ['A man', 'पुरुष ने'],
			}),
		},
	},
	{
		code: 'household_income',
		name: 'Average monthly household income',
		nameHi: 'परिवार की औसत मासिक आमदनी',
		unit: '₹',
		formula: `avg(${LATEST}, household_income)`,
		question: {
			type: 'number',
			label: { en: 'Income this month (₹)', hi: 'इस महीने की आमदनी (₹)' },
		},
	},
	{
		code: 'livestock_kept',
		name: 'Average livestock per household',
		nameHi: 'हर परिवार के औसत पशु',
		unit: 'animals',
		formula: `avg(${LATEST}, livestock_kept)`,
		question: {
			type: 'number',
			label: { en: 'How many goats and cattle?', hi: 'कितनी बकरियाँ और गाय-भैंस हैं?' },
		},
	},
].map((indicator) => ({ ...indicator, level: 'intermediate_outcome' }));
