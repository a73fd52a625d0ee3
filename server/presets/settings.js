/** Pick-list options from `{ code: [English, Hindi] }`. */
export const optionsFrom = (labels) =>
	Object.entries(labels).map(([code, [en, hi]]) => ({ code, label: { en, hi } }));

/** The settings that a new project starts with. */
export const PRESET_SETTINGS = {
	timeZone: 'Asia/Kolkata',
	lists: {
		categories: optionsFrom({
			sc: ['Scheduled Caste', 'अनुसूचित जाति'],
			st: ['Scheduled Tribe', 'अनुसूचित जनजाति'],
			obc: ['Other Backward Class', 'अन्य पिछड़ा वर्ग'],
			general: ['General', 'सामान्य'],
			not_stated: ['Not stated', 'नहीं बताया'],
		}),
		relations: optionsFrom({
			head: ['Head', 'मुखिया'],
			spouse: ['Wife or husband', 'पत्नी या पति'],
			child: ['Daughter or son', 'बेटी या बेटा'],
			parent: ['Mother or father', 'माँ या पिता'],
			sibling: ['Sister or brother', 'बहन या भाई'],
			in_law: ['In-law', 'बहू, दामाद या सास-ससुर'],
			grandchild: ['Grandchild', 'पोती या पोता'],
			other: ['Other', 'अन्य'],
		}),
		trades: optionsFrom({
			tailoring: ['Tailoring', 'सिलाई'],
			livestock: ['Livestock care', 'पशुपालन'],
			poultry: ['Poultry', 'मुर्गी पालन'],
			solar_repair: ['Solar repair', 'सोलर मरम्मत'],
			pump_repair: ['Hand pump repair', 'हैंडपंप मरम्मत'],
			masonry: ['Masonry', 'राजमिस्त्री'],
			food_processing: ['Food processing', 'खाने का सामान बनाना'],
			shop: ['Shop', 'दुकान'],
			other: ['Other', 'अन्य'],
		}),
		incomeBands: optionsFrom({
			none: ['No income yet', 'अभी आमदनी नहीं'],
			under_2000: ['Under ₹2,000', '₹2,000 से कम'],
			from_2000: ['₹2,000 to ₹4,999', '₹2,000 से ₹4,999'],
			from_5000: ['₹5,000 to ₹9,999', '₹5,000 से ₹9,999'],
			from_10000: ['₹10,000 or more', '₹10,000 या ज़्यादा'],
		}),
		grades: optionsFrom({
			A: ['A (very good)', 'A (बहुत अच्छा)'],
			B: ['B (good)', 'B (अच्छा)'],
			C: ['C (fair)', 'C (ठीक)'],
			D: ['D (weak)', 'D (कमज़ोर)'],
		}),
		eventTypes: optionsFrom({
			training: ['Training', 'प्रशिक्षण'],
			awareness: ['Awareness drive', 'जागरूकता अभियान'],
			exposure_visit: ['Exposure visit', 'सीखने का दौरा'],
			fair: ['Fair', 'मेला'],
			gram_sabha: ['Gram sabha', 'ग्राम सभा'],
			other: ['Other', 'अन्य'],
		}),
	},
};
