import { router } from 'expo-router';
import { useEffect } from 'react';

import { toast } from '@/components/ui';
import { useDevice } from '@/context/DeviceProvider';
import { i18n } from '@/context/i18n';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { keepPhotosTidy, recoverPhoto } from '@/lib/photoFiles';
import { editHref } from '@/lib/routes';

/** The picker's pending result. There is none if Android killed the process, so the user is told. */
async function recoverPendingPhoto(photos) {
	const name = await photos.recover();
	if (!name) toast(i18n.t('tools.story.noPendingPhoto'), 'danger');
	return name;
}

/** Reopens a story that Android closed behind the camera, and deletes photos that no story kept. */
export function PhotoKeeper() {
	const { store } = useWorkspace();
	const { storage, photos } = useDevice();
	useEffect(() => {
		recoverPhoto({ store, photos: { recover: () => recoverPendingPhoto(photos) } }).then(
			(id) => id && router.navigate(editHref('story', { id })),
			() => toast(i18n.t('tools.story.notRecovered'), 'danger'),
		);
		return keepPhotosTidy({ store, storage, photos });
	}, [store, storage, photos]);
	return null;
}
