export default {
	dashboards: 'डैशबोर्ड',
	reports: 'रिपोर्ट',
	levels: { performance: 'कामकाज', intermediate_outcome: 'बीच के नतीजे' },
	groupings: { month: 'महीनेवार', village: 'गाँववार', collective_type: 'समूह के प्रकार से' },
};
