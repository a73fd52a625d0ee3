import { useSetup } from '@/hooks/useSetup';

/** The name of one of the user's villages. */
export const useVillageName = (villageId) =>
	useSetup().allVillages.find(({ id }) => id === villageId)?.name;
