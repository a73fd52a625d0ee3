import { LANGUAGES, resources } from '../../locales/index.js';
import { listed, wordsOf } from './spelling.js';

/** Headings beside a column's own title. Where a sheet has two of them, the earlier one wins. */
const HEADINGS = {
	village: `village name, revenue village, vill, gram, gaon, गाँव नाम, ग्राम, ग्राम नाम,
		राजस्व ग्राम`,
	block: `block name, taluka, taluk, tehsil, mandal, ब्लॉक नाम, ब्लाक, प्रखंड, प्रखण्ड, प्रखंड नाम,
		विकासखंड, विकासखण्ड, विकास खंड, विकास खण्ड, तहसील`,
	district: 'district name, dist, distt, zila, ज़िले नाम, ज़िला नाम, जनपद',
	hamlet: 'hamlet name, tola, tola name, टोले नाम, टोला नाम, मोहल्ला',
	headName: `household head name, household head, family head name, family head, hh head name,
		hh head, hoh name, hoh, head, mukhiya name, mukhiya, परिवार मुखिया नाम, परिवार मुखिया,
		घर मुखिया नाम, मुखिया`,
	category: `caste category, social category, social group, caste, जाति वर्ग, सामाजिक वर्ग, श्रेणी,
		जाति श्रेणी, जाति`,
	phone: `phone no, phone number, mobile, mobile no, mobile number, mobile phone, mob, mob no, ph no,
		contact no, contact number, contact, telephone, फ़ोन नंबर, फ़ोन नं, मोबाइल, मोबाईल, मोबाइल नंबर,
		मोबाइल नम्बर, मोबाइल नं, मोबाइल संख्या, मो नं`,
	landAcres: `land, total land, land held, land holding, land owned, land size, land area, acres,
		ज़मीन, भूमि, कुल ज़मीन, कुल भूमि, रकबा`,
	name: `member, family member name, household member name, family member, household member,
		participant name, person name, सदस्य, परिवार सदस्य नाम`,
	sex: 'gender, member sex, member gender, m f, male female, महिला पुरुष',
	birthYear: 'yob, birth yr, year born, born, जन्म वर्ष',
	birthDate: 'dob, birthday, जन्म तिथि, जन्म दिनांक',
	age: 'age years, age yrs, member age, आयु, आयु वर्ष, उम्र साल',
	relation: `relationship, relation head, relationship head, relation household head,
		relationship household head, relation hh head, relation hoh, role household, संबंध, सम्बन्ध,
		मुखिया संबंध, मुखिया सम्बन्ध, रिश्ता, role`,
	isTechnician: 'is technician',
	isEntrepreneur: 'is entrepreneur',
	registeredOn: `registration date, date registered, survey date, पंजीकरण तिथि, पंजीकरण तारीख,
		सर्वे तारीख`,
	lat: 'lat, gps latitude',
	lng: 'lng, lon, long, gps longitude',
};
const BARE_NAME = ['name', 'नाम'];
const FILLERS = new Set(listed('of, the, in, to, with, s, का, की, के, से, में'));
const ACRES = /^(acres?|एकड)$/;

/** A column's name in templates and messages. */
export const titleOf = (field, language) => resources[language].translation.importer.column[field];

/** "Head name" matches "Name of the head" by its sorted words, and "HeadName" by its letters. */
function keysOf(heading) {
	const words = wordsOf(heading).filter((word) => !FILLERS.has(word));
	const telling = words.length > 1 ? words.filter((word) => !ACRES.test(word)) : words;
	return [words.join(''), telling.toSorted().join('')];
}

function indexHeadings({ fields, subject }) {
	const spellingsOf = (field) => [
		...Object.keys(LANGUAGES).map((language) => titleOf(field, language)),
		...listed(HEADINGS[field]),
		...(field === subject ? BARE_NAME : []),
	];
	const entries = fields.flatMap((field) =>
		spellingsOf(field).flatMap((text, rank) => keysOf(text).map((key) => [key, { field, rank }])),
	);
	return new Map(entries.reverse());
}

/** For a kind of list, the function from a heading to its `{ field, rank }`, if it has one. */
export function headingMatcher(kind) {
	const index = indexHeadings(kind);
	const find = (text) => index.get(keysOf(text).find((key) => index.has(key)));

	function inTwoLanguages(heading) {
		const [first, ...others] = heading.split(/[/\n]/).map(find);
		return others.every((other) => other?.field === first?.field) ? first : undefined;
	}

	return (heading) => {
		const unbracketed = heading.replace(/[([（].*/s, '');
		return find(heading) ?? find(unbracketed) ?? inTwoLanguages(unbracketed);
	};
}
