import { listed, spellingKey } from './spelling.js';

/** What people write for a code, beside the code itself and its labels. */
const WORDS = {
	sex: {
		f: 'female, woman, girl, mahila, महिला, स्त्री, औरत, लड़की',
		m: 'male, man, boy, purush, पुरुष, पुरूष, पु, आदमी, लड़का',
		other: 'others, transgender, third gender, अन्य, किन्नर',
	},
	flag: {
		yes: 'y, true, 1, ✓, ✔, haan, हाँ',
		no: 'n, false, 0, nahi, नहीं, नही, ना',
	},
	categories: {
		sc: 'scheduled caste, scheduled castes, schedule caste, अजा, अनु जाति, एससी',
		st: 'scheduled tribe, scheduled tribes, schedule tribe, अजजा, अनु जनजाति, एसटी',
		obc: 'other backward classes, other backward caste, अपिव, पिछड़ा वर्ग, ओबीसी',
		general: 'gen, unreserved, ur, सामान्य वर्ग, जनरल, अनारक्षित',
		not_stated: 'not known, unknown, पता नहीं',
	},
	relations: {
		head: 'self, hoh, household head, head of household, head of family, स्वयं, स्वयम्, खुद',
		spouse: 'wife, husband, patni, pati, पत्नी, पत्नि, पति',
		child: 'daughter, son, beti, beta, पुत्री, पुत्र, बेटी, बेटा',
		parent: 'mother, father, माता, माँ, पिता',
		sibling: 'sister, brother, बहन, बहिन, भाई',
		in_law: `daughter-in-law, son-in-law, mother-in-law, father-in-law, sister-in-law,
			brother-in-law, bahu, बहू, बहु, पुत्रवधू, पुत्रवधु, दामाद, सास, ससुर, भाभी, देवर, देवरानी, जेठ,
			जेठानी, ननद`,
		grandchild: 'granddaughter, grandson, पोती, पोता, पौत्री, पौत्र, नातिन, नाती',
		other: 'others, relative, niece, nephew, aunt, uncle, भतीजी, भतीजा, चाची, चाचा',
	},
};

/**
 * A Map from the `spellingKey` of each way to write an option to its code. A project's own
 * labels and codes outrank the usual words.
 */
export function vocabularyOf(set, options = Object.keys(WORDS[set]).map((code) => ({ code }))) {
	const entries = (textsOf) =>
		options.flatMap((option) => textsOf(option).map((text) => [spellingKey(text), option.code]));
	return new Map([
		...entries(({ code }) => (Object.hasOwn(WORDS[set], code) ? listed(WORDS[set][code]) : [])),
		...entries(({ code }) => [code]),
		...entries(({ label = {} }) => Object.values(label).filter(Boolean)),
	]);
}

function oneOf(words) {
	const keys = new Set(listed(words).map(spellingKey));
	return (text) => keys.has(spellingKey(text));
}

export const meansBlank = oneOf('-, n/a, not available, nil, none, null, उपलब्ध नहीं, लागू नहीं');
export const meansNoLand = oneOf('nil, none, landless, no land, भूमिहीन, शून्य');
export const meansNoPhone = oneOf('0, no, no phone, no mobile, नहीं, नहीं है');
export const meansDitto = oneOf('-do-, ditto, same, same as above, as above, वही, उपरोक्त, तथैव');
export const meansTotal = oneOf('total, totals, sub total, grand total, sum, कुल, योग, कुल योग');

/** Whether a word is a measure of land other than the acre. */
export const isOtherLandUnit = oneOf(
	`ha, hect, hectare, hectares, bigha, bighas, biswa, katha, kattha, decimal, decimals, dismil,
	guntha, gunthas, cent, cents, kanal, marla, sq, sqft, sqm, हेक्टेयर, हेक्टर, हे, बीघा, बीघे, बिस्वा,
	कट्ठा, डिसमिल, गुंठा, कनाल`,
);
