export default {
	state: { due: 'बाकी', done: 'हो गया', notDue: 'ज़रूरी नहीं' },
	due: '{{due}} बाकी',
	progress: {
		collective_progress_one: '{{total}} में से {{done}} समूह',
		collective_progress_other: '{{total}} में से {{done}} समूह',
		technician_one: '{{total}} में से {{done}} सदस्य',
		technician_other: '{{total}} में से {{done}} सदस्य',
		program_household_one: '{{total}} में से {{done}} परिवार',
		program_household_other: '{{total}} में से {{done}} परिवार',
	},
	nobodyDue: 'इस महीने कुछ नहीं भरना है',
	summary: {
		balances: 'बचत {{savings}} · कर्ज़ {{loans}}',
		answers_one: '{{count}} जवाब',
		answers_other: '{{count}} जवाब',
	},
	history: {
		title: 'मासिक एंट्री',
		add: 'नई एंट्री',
		gaps_one: '{{count}} महीना बाकी',
		gaps_other: '{{count}} महीने बाकी',
		noGaps: 'सब भरे हैं',
		savings: 'महीनेवार बचत',
		empty: 'इन महीनों की कोई एंट्री नहीं है। भरने के लिए महीने को दबाएँ।',
		older: 'पुराने महीने दिखाएँ',
	},
	empty: {
		collective_progress: {
			title: 'यहाँ अभी कोई समूह नहीं है',
			message: 'समूह जोड़ें। फिर वह हर महीने यहाँ दिखेगा।',
			action: 'समूहों पर जाएँ',
		},
		technician: {
			title: 'यहाँ अभी कोई तकनीशियन या उद्यमी नहीं है',
			message: 'परिवार खोलें और किसी सदस्य को तकनीशियन या उद्यमी चुनें।',
			action: 'परिवारों पर जाएँ',
		},
		program_household: {
			title: 'यहाँ अभी कोई परिवार नहीं है',
			message: 'परिवार जोड़ें। फिर वह हर महीने यहाँ दिखेगा।',
			action: 'परिवारों पर जाएँ',
		},
	},
	noQuestions: 'परिवारों के लिए अभी कोई सवाल नहीं है। एडमिन से सवाल जोड़ने को कहें।',
	retiredSubject: '{{name}} को हटाया जा चुका है',
	lastMonth: 'पिछले महीने',
	reuse: '{{when}}: {{value}}। {{field}} में यही भरें',
	jump: {
		up: '{{month}} में {{value}} था। यह उससे बहुत ज़्यादा है। जाँच लें, सही हो तो सेव करें।',
		down: '{{month}} में {{value}} था। यह उससे बहुत कम है। जाँच लें, सही हो तो सेव करें।',
	},
	hint: {
		savingsTotal: 'महीने के आखिर तक जमा पूरी बचत',
		loansOutstanding: 'महीने के आखिर में जितना लौटाना बाकी है',
	},
	noLongerAsked: 'यह सवाल अब नहीं पूछा जाता। जवाब बना रहेगा।',
	exists: 'इस महीने की एंट्री पहले से है। आप उसी को बदल रहे हैं।',
	move: {
		title: 'आपने जो भरा, वह किस महीने का है?',
		message: '{{from}} का है, तो अधूरे फ़ॉर्म में मिलेगा।',
	},
	finished: {
		title: '{{month}} पूरा हुआ',
		village: '{{village}} में अब कुछ बाकी नहीं है।',
		everywhere: 'इस सूची में अब कुछ बाकी नहीं है।',
		elsewhere: 'अब {{village}} भरें',
	},
};
