import { PRESET_INDICATORS } from './indicators.js';

/** The report templates that a new project starts with. The first is the active one. */
export const PRESET_TEMPLATES = [
	{
		name: 'Progress by month',
		nameHi: 'महीनेवार प्रगति',
		groupBy: 'month',
		indicatorCodes: PRESET_INDICATORS.map(({ code }) => code),
	},
];
