import { useDevice } from '@/context/DeviceProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { rememberVillage } from '@/lib/usualVillage';

/**
 * `await write(changes, { locate })` stores a form's records, its own first, and drops its draft
 * in one write. With `locate`, the record gets its point afterwards; the save does not wait.
 */
export function useRecordSave() {
	const { store } = useWorkspace();
	const { storage, location } = useDevice();

	async function addPoint(id) {
		const point = await location.capture();
		// If the point cannot be stored, the next start lets the record go without one.
		await store.settleLocation(id, point).catch(() => {});
	}

	return async (changes, { locate }) => {
		const { id, villageId } = changes[0].record;
		await store.save(changes, { draftId: id, locate: locate ? [id] : [] });
		if (locate) addPoint(id);
		rememberVillage(storage, store.setup(), villageId);
	};
}
