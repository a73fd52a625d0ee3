import { ENTITY_ICONS } from '@/components/records';

/** The icon of each monthly tool, in the order in which Home lists them. */
export const ROUND_ICONS = {
	collective_progress: ENTITY_ICONS.collective,
	program_household: ENTITY_ICONS.household,
	technician: 'account-wrench-outline',
};
