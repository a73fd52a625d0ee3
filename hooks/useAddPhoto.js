import { toast } from '@/components/ui/Toast';
import { useDevice } from '@/context/DeviceProvider';
import { useFormat } from '@/hooks/useFormat';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { StoreError } from '@/offline/errors';

/**
 * A mutation that adds a picture from the 'camera' or 'gallery' to a story's form. Android may
 * close the app meanwhile, so the draft is stored first, marked for `recoverPhoto`.
 */
export function useAddPhoto({ getValues, setValue, keepDraft }) {
	const { photos } = useDevice();
	const format = useFormat();

	async function add(source) {
		setValue('pickingSince', Date.now());
		try {
			if (!(await keepDraft())) throw new StoreError('storage_full');
			const name = await photos.pick(source);
			if (name) setValue('photoPaths', [...getValues('photoPaths'), name]);
		} finally {
			setValue('pickingSince', null);
			await keepDraft();
		}
	}

	return useGuardedMutation({
		mutationFn: add,
		onError: (error) => toast(format.error(error), 'danger'),
	});
}
