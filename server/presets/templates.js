import { PRESET_INDICATORS } from './indicators.js';

/** The report templates that a new project starts with. The first is the active one. */
export const PRESET_TEMPLATES = [
	{
		name: 'Progress by month',
		nameHi: 'महीनेवार प्रगति',
		groupBy: 'month',
		indicatorCodes: PRESET_INDICATORS.map(({ code }) => code),
	},
	{
		name: 'Comparison by village',
		nameHi: 'गाँववार तुलना',
		groupBy: 'village',
		indicatorCodes: [
			'households_registered',
			'collectives_formed',
			'women_in_collectives',
			'people_trained',
			'interface_meetings',
			'collectives_bank_linked',
			'total_savings',
			'average_savings',
			'women_attendance_share',
			'active_entrepreneurs',
			'kitchen_garden',
			'household_income',
		],
	},
	{
		name: 'Collectives by type',
		nameHi: 'प्रकार के हिसाब से समूह',
		groupBy: 'collective_type',
		indicatorCodes: [
			'collectives_formed',
			'women_in_collectives',
			'collective_meetings',
			'collectives_bank_linked',
			'total_savings',
			'average_savings',
			'loans_outstanding',
		],
	},
];
