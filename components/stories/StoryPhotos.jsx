import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { downloadPhoto } from '@/api/review';
import { Button, Group, IconButton, Skeleton, Text } from '@/components/ui';
import { useDevice } from '@/context/DeviceProvider';
import { useFormat } from '@/hooks/useFormat';
import { useServerQuery } from '@/hooks/useServer';

const FRAME = { width: '100%', aspectRatio: 4 / 3 };

/** A query of a photo's address on this phone. One that another phone took is downloaded once. */
function usePhoto(storyId, name) {
	const { photos } = useDevice();
	return useServerQuery(
		['photo', name],
		async (client) => (await photos.uri(name)) ?? downloadPhoto(client, photos, storyId, name),
		{ staleTime: Infinity },
	);
}

function Picture({ storyId, name, label }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { data: uri, error, refetch } = usePhoto(storyId, name);
	if (uri)
		return (
			<Image
				accessible
				role="img"
				aria-label={label}
				source={{ uri }}
				resizeMode="contain"
				style={FRAME}
			/>
		);
	if (!error) return <Skeleton rows={1} />;
	return (
		<View className="gap-2 p-4">
			<Text>{error.code === 'not_found' ? t('tools.story.notArrived') : format.error(error)}</Text>
			<Button variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
		</View>
	);
}

/** A story's photos, one card each. With `onRemove(name)`, each can be taken out. */
export function StoryPhotos({ storyId, names = [], onRemove }) {
	const { t } = useTranslation();
	return names.map((name, index) => {
		const number = index + 1;
		const label = t('tools.story.photo', { number });
		return (
			<Group key={name}>
				<View className="min-h-12 flex-row items-center justify-between pl-4 pr-1">
					<Text variant="muted">{label}</Text>
					{onRemove && (
						<IconButton
							icon="trash-can-outline"
							color="danger"
							label={t('tools.story.remove', { number })}
							onPress={() => onRemove(name)}
						/>
					)}
				</View>
				<Picture storyId={storyId} name={name} label={label} />
			</Group>
		);
	});
}
