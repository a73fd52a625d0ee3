import { router } from 'expo-router';
import { useEffect } from 'react';

import { toast } from '@/components/ui';
import { useDevice } from '@/context/DeviceProvider';
import { i18n } from '@/context/i18n';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { keepPhotosTidy, recoverPhoto } from '@/lib/photoFiles';
import { editHref } from '@/lib/routes';

function reopenStory({ storyId, photoName }) {
	if (!photoName) toast(i18n.t('tools.story.noPendingPhoto'), 'danger');
	router.navigate(editHref('story', { id: storyId }));
}

/** Reopens a story that Android closed behind the camera, and deletes photos that no story kept. */
export function PhotoKeeper() {
	const { store } = useWorkspace();
	const { storage, photos } = useDevice();
	useEffect(() => {
		recoverPhoto({ store, photos }).then(
			(recovery) => recovery && reopenStory(recovery),
			() => toast(i18n.t('tools.story.notRecovered'), 'danger'),
		);
		return keepPhotosTidy({ store, storage, photos });
	}, [store, storage, photos]);
	return null;
}
