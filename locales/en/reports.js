export default {
	dashboards: 'Dashboards',
	reports: 'Reports',
	levels: { performance: 'Performance', intermediate_outcome: 'Intermediate outcome' },
	groupings: { month: 'By month', village: 'By village', collective_type: 'By collective type' },
};
