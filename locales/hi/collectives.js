export default {
	new: 'नया समूह',
	edit: 'समूह की जानकारी बदलें',
	changeMembers: 'सदस्य बदलें',
	memberCount_one: '{{count}} सदस्य',
	memberCount_other: '{{count}} सदस्य',
	list: {
		search: 'नाम से खोजें',
		count_one: '{{count}} समूह',
		count_other: '{{count}} समूह',
		emptyTitle: 'अभी कोई समूह नहीं है',
		emptyMessage: 'पहला समूह जोड़ें। इसके लिए नेटवर्क नहीं चाहिए।',
	},
	form: {
		minimum: '{{minimum}} या ज़्यादा नाम चुनें।',
		villageFirst: 'पहले गाँव चुनें।',
		addPerson: 'छूटा हुआ नाम जोड़ें',
		tickNewcomers: 'परिवार सेव हो गया। उसमें से जो इस समूह में हैं, उन्हें चुनें।',
	},
	tooFew: {
		title: 'सदस्य कम हैं',
		message: 'अभी सदस्य: {{number}}। समूह में कम से कम {{minimum}} होने चाहिए।',
		follows: '{{name}} में सदस्य कम रह जाएँगे।',
	},
};
