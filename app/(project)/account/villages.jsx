import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Checklist, Screen, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useGoBack } from '@/hooks/useGoBack';
import { useStoreAction } from '@/hooks/useStoreAction';
import { useVillageOptions } from '@/hooks/useVillageOptions';

const limit = LIMITS.villagesOnPhone;

export default function VillagesScreen() {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const act = useStoreAction();
	const options = useVillageOptions({ online: true });
	const [picked, setPicked] = useState(useVillageOptions().map(({ value }) => value));
	const isTooMany = picked.length > limit;

	async function save() {
		if (!isTooMany && (await act((store) => store.holdVillages(picked), t('forms.saved'))))
			goBack();
	}

	const footer = (
		<>
			{isTooMany && <Banner tone="danger" message={t('sync.villages.tooMany', { limit })} />}
			<Button label={t('forms.save')} onPress={save} />
		</>
	);
	return (
		<Screen title={t('more.villages')} footer={footer}>
			<Text variant="muted">{t('sync.villages.about', { limit })}</Text>
			<Checklist label={t('more.villages')} options={options} value={picked} onChange={setPicked} />
		</Screen>
	);
}
