import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportDownload } from '@/api/importer';
import { Banner, Button, Checkbox, Group, Row, Screen, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import { useRules, useSetup } from '@/hooks/useSetup';
import { useUnsentCount } from '@/hooks/useSync';

const CONTENT_ICONS = { records: 'table', history: 'history', setup: 'cog-outline' };

export default function ExportScreen() {
	const { t } = useTranslation();
	const { project } = useSetup();
	const { today } = useRules();
	const unsent = useUnsentCount();
	const download = useDownload();
	const [photos, setPhotos] = useState(false);

	const footer = (
		<>
			{download.isPending && <Text variant="caption">{t('importer.export.working')}</Text>}
			<Button
				icon="share-variant"
				label={t('importer.export.action')}
				busy={download.isPending}
				disabled={download.isPending}
				onPress={() => download.mutate(exportDownload({ project, today, photos }))}
			/>
		</>
	);
	return (
		<Screen title={t('importer.export.title')} footer={footer}>
			{unsent > 0 && (
				<Banner tone="warning" message={t('importer.export.unsent', { count: unsent })} />
			)}
			<Text>{t('importer.export.about')}</Text>
			<Group>
				<Checkbox
					label={t('importer.export.photos')}
					detail={t('importer.export.photosDetail')}
					checked={photos}
					onChange={setPhotos}
				/>
			</Group>
			<Group>
				{Object.entries(CONTENT_ICONS).map(([part, icon]) => (
					<Row
						key={part}
						icon={icon}
						title={t(`importer.export.holds.${part}`)}
						subtitle={t(`importer.export.holds.${part}Detail`)}
					/>
				))}
			</Group>
			<Banner icon="shield-account-outline" message={t('importer.export.personal')} />
		</Screen>
	);
}
