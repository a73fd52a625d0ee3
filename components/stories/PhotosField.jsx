import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms';
import { StoryPhotos } from '@/components/stories/StoryPhotos';
import { Button } from '@/components/ui';
import { LIMITS } from '@/constants/limits';

const SOURCES = { camera: 'camera-outline', gallery: 'image-outline' };

/** A story's photos, and buttons that add one through `adding`, from `useAddPhoto`. */
export function PhotosField({ storyId, adding }) {
	const { t } = useTranslation();
	const buttons = Object.entries(SOURCES).map(([source, icon]) => (
		<Button
			key={source}
			variant="secondary"
			className="grow"
			icon={icon}
			label={t(`tools.story.${source}`)}
			busy={adding.isPending && adding.variables === source}
			disabled={adding.isPending}
			onPress={() => adding.mutate(source)}
		/>
	));
	return (
		<Field
			name="photoPaths"
			label={t('records.field.photoPaths')}
			hint={t('tools.story.photoHint', { count: LIMITS.storyPhotos })}
			optional
		>
			{({ value: names, onChange }) => (
				<View className="gap-2">
					<StoryPhotos
						storyId={storyId}
						names={names}
						onRemove={(name) => onChange(names.filter((other) => other !== name))}
					/>
					{names.length < LIMITS.storyPhotos && (
						<View className="flex-row flex-wrap gap-2">{buttons}</View>
					)}
				</View>
			)}
		</Field>
	);
}
