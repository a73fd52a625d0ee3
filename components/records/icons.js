/** The icon that stands for each record type everywhere. */
export const ENTITY_ICONS = {
	household: 'home-group',
	member: 'account-outline',
	collective: 'account-group-outline',
	cohort: 'school-outline',
	entry: 'calendar-check-outline',
	session: 'clipboard-check-outline',
	meeting: 'human-male-female',
	event: 'bullhorn-outline',
	story: 'book-open-page-variant-outline',
};
