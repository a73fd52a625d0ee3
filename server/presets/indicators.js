import { QUESTION_INDICATORS } from './questions.js';

const PERFORMANCE = [
	{
		code: 'households_registered',
		name: 'Households registered',
		nameHi: 'दर्ज परिवार',
		unit: 'households',
		formula: 'count(households)',
	},
	{
		code: 'collectives_formed',
		name: 'Collectives formed',
		nameHi: 'बने हुए समूह',
		unit: 'collectives',
		formula: 'count(collectives)',
	},
	{
		code: 'women_in_collectives',
		name: 'Women in collectives',
		nameHi: 'समूहों से जुड़ी महिलाएँ',
		unit: 'women',
		formula: "distinct(memberships, memberId, sex == 'f')",
	},
	{
		code: 'collective_meetings',
		name: 'Meetings held by collectives',
		nameHi: 'समूहों की बैठकें',
		unit: 'meetings',
		formula: 'sum(collective_progress, meetingsHeld)',
	},
	{
		code: 'sessions_held',
		name: 'Sessions held',
		nameHi: 'हुए सत्र',
		unit: 'sessions',
		formula: 'count(sessions)',
	},
	{
		code: 'people_trained',
		name: 'People trained',
		nameHi: 'प्रशिक्षण पाने वाले लोग',
		unit: 'people',
		formula: 'distinct(attendance, memberId)',
	},
	{
		code: 'session_attendances',
		name: 'Attendances at sessions',
		nameHi: 'सत्रों में कुल हाज़िरी',
		unit: 'attendances',
		formula: 'count(attendance)',
	},
	{
		code: 'enterprise_school_women',
		name: 'Women at the enterprise school',
		nameHi: 'उद्यम पाठशाला में आई महिलाएँ',
		unit: 'women',
		formula: "distinct(attendance, memberId, kind == 'enterprise_school' && sex == 'f')",
	},
	{
		code: 'interface_meetings',
		name: 'Interface meetings held',
		nameHi: 'महिला-पुरुष बैठकें',
		unit: 'meetings',
		formula: 'count(meetings)',
	},
	{
		code: 'event_participants',
		name: 'Attendances at events',
		nameHi: 'कार्यक्रमों में कुल हाज़िरी',
		unit: 'attendances',
		formula: 'sum(events, femaleCount + maleCount)',
	},
	{
		code: 'case_stories',
		name: 'Case stories collected',
		nameHi: 'लिखी गई कहानियाँ',
		unit: 'stories',
		formula: 'count(stories)',
	},
];

const OUTCOMES = [
	{
		code: 'collectives_bank_linked',
		name: 'Collectives bank-linked',
		nameHi: 'बैंक से जुड़े समूह',
		unit: '%',
		formula: '100 * count(collectives, bankLinked) / count(collectives)',
	},
	{
		code: 'total_savings',
		name: 'Total savings',
		nameHi: 'कुल बचत',
		unit: '₹',
		formula: 'sum(latest(collective_progress), savingsTotal)',
	},
	{
		code: 'average_savings',
		name: 'Average savings per collective',
		nameHi: 'हर समूह की औसत बचत',
		unit: '₹',
		formula: 'avg(latest(collective_progress), savingsTotal)',
	},
	{
		code: 'loans_outstanding',
		name: 'Loans outstanding',
		nameHi: 'बकाया कर्ज़',
		unit: '₹',
		formula: 'sum(latest(collective_progress), loansOutstanding)',
	},
	{
		code: 'women_attendance_share',
		name: 'Women attendance share',
		nameHi: 'बैठकों में महिलाओं की हिस्सेदारी',
		unit: '%',
		formula: '100 * sum(meetings, womenCount) / sum(meetings, menCount + womenCount)',
	},
	{
		code: 'active_entrepreneurs',
		name: 'Active entrepreneurs',
		nameHi: 'काम कर रहे उद्यमी',
		unit: 'people',
		formula: "count(lastMonth(technician), status == 'active' && isEntrepreneur)",
	},
	{
		code: 'active_technicians',
		name: 'Active women technicians',
		nameHi: 'काम कर रही महिला तकनीशियन',
		unit: 'women',
		formula: "count(lastMonth(technician), status == 'active' && isTechnician && sex == 'f')",
	},
];

const atLevel = (level, indicators) => indicators.map((indicator) => ({ ...indicator, level }));

/** The indicators that a new project starts with, in the order of the dashboard. */
export const PRESET_INDICATORS = [
	...atLevel('performance', PERFORMANCE),
	...atLevel('intermediate_outcome', OUTCOMES),
	...QUESTION_INDICATORS,
];
