import { useTranslation } from 'react-i18next';

import { useRecordTitle } from '@/components/records/RecordTitle';
import { Banner } from '@/components/ui/Banner';

function Offer({ draft, onAccept }) {
	const { t } = useTranslation();
	return (
		<Banner
			icon="file-edit-outline"
			title={t('forms.draft.unfinished')}
			message={useRecordTitle(draft.entity, draft.values)}
			action={{ label: t('forms.draft.resume'), onPress: () => onAccept(draft.id) }}
		/>
	);
}

/** Offers an unfinished form back, or says that this one holds earlier typing. */
export function DraftNotice({ form }) {
	const { t } = useTranslation();
	const { unfinished, resumed } = form.opening.data;
	if (unfinished) return <Offer draft={unfinished} onAccept={form.opening.reopen} />;
	if (!resumed) return null;
	return (
		<Banner
			icon="file-edit-outline"
			message={t('forms.draft.resumed')}
			action={{ label: t('forms.draft.startOver'), onPress: form.startOver }}
		/>
	);
}
