/** Invented names and texts for the sample project. */
const list = (text) => text.split(/,\s*/);

export const VILLAGES = list('Rampur, Sonpur, Kusumtoli, Bardih, Mahuatand, Karanjpani');

export const WOMEN =
	list(`Sita, Gita, Sunita, Phulmani, Kamla, Savitri, Rina, Basanti, Mamta, Lalita,
	Urmila, Sarita, Pushpa, Shanti, Malti, Champa, Sushila, Nirmala, Anjali, Pooja, Sumitra, Kiran,
	Radha, Parvati, Manju, Asha, Jyoti, Seema, Tara, Binita, Koshila, Rupa`);

export const MEN =
	list(`Mohan, Birsa, Suresh, Ramesh, Mangal, Budhram, Dinesh, Sanjay, Arjun, Somra,
	Raju, Vijay, Ganesh, Mahendra, Prakash, Sukra, Anil, Kishor, Naresh, Lakhan, Deepak, Jitu`);

/** Family names with their caste category. */
export const FAMILIES = Object.entries({
	st: 'Oraon, Munda, Kujur, Lakra, Tirkey, Kharia, Ekka, Bhagat',
	obc: 'Mahto, Sahu, Gope, Prajapati',
	sc: 'Ram, Nayak',
	general: 'Singh',
}).flatMap(([category, names]) => list(names).map((surname) => ({ surname, category })));

export const HAMLETS = list('Upar Tola, Niche Tola, Pipar Toli, Nadi Par, School Tola');

export const GROUPS =
	list(`Ujala, Jagriti, Pragati, Saheli, Chameli, Gulab, Kamal, Ekta, Shakti, Roshni,
	Savera, Tulsi, Palash, Mahua, Sarai, Koel, Ganga, Deepak, Sitara, Aanchal, Umang, Vikas, Milan,
	Sahyog, Unnati, Hariyali, Kiran, Nayi Disha, Suraj, Genda`);

export const TOPICS = list(
	'Keeping the books, Planning a loan, Food and health, Rights to land, Government schemes',
);

export const LESSONS = list(
	'Finding a business idea, Costs and prices, Selling at the haat, Keeping accounts',
);

export const PLACES = list('Panchayat hall, School ground, Anganwadi centre, Weekly haat');

export const MEETINGS = [
	{
		issues: 'Women walk far for water in summer.',
		actions: 'Ask the panchayat to mend the hand pump.',
	},
	{
		issues: 'Housework leaves no time for group meetings.',
		actions: 'Men will mind the children on meeting days.',
	},
	{
		issues: 'Girls leave school after class 8.',
		actions: 'Parents will arrange a shared auto to the high school.',
	},
];

export const STORIES = [
	{
		title: 'A shop of her own',
		body: 'She borrowed ₹8,000 from her group and opened a shop by the school. The loan was paid back in seven months, and her daughter now studies in town.',
	},
	{
		title: 'Vegetables all year',
		body: 'After the training she fenced the ground behind her house and sowed spinach, beans and gourds. The family eats from it daily and sells the rest at the haat.',
	},
	{
		title: 'The village calls her first',
		body: 'She learnt to mend solar lamps last winter. People doubted her at first. Now three hamlets bring her their lamps and fans.',
	},
	{
		title: 'From two goats to eleven',
		body: 'She had her goats vaccinated at the camp and lost none in the rains. The sale of three kids paid for a new roof.',
	},
	{
		title: 'Her name on the land record',
		body: 'After the session on land rights she spoke with her husband. They went to the block office together, and both names now stand on the record.',
	},
	{
		title: 'No more moneylender',
		body: 'When her son fell ill she borrowed from her group and kept her field. She repaid the loan after the paddy harvest.',
	},
	{
		title: 'Uniforms for the whole school',
		body: 'She priced her first order at the enterprise school. This year she and two neighbours stitched 140 uniforms.',
	},
	{
		title: 'Speaking at the gram sabha',
		body: 'She had never spoken in public. With her group beside her she asked for the hand pump to be mended, and it was done within a month.',
	},
];
