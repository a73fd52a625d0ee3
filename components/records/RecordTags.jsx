import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { pointOf, takesLocation } from '@/lib/recordLife';

/** The tone and icon of each state's tag. */
export const STATE_LOOKS = {
	local: { tone: 'neutral', icon: 'file-edit-outline' },
	pending: { tone: 'warning', icon: 'cloud-upload-outline' },
	synced: { tone: 'success', icon: 'cloud-check-outline' },
	conflict: { tone: 'danger', icon: 'call-split' },
	rejected: { tone: 'danger', icon: 'close-octagon-outline' },
	submitted: { tone: 'info', icon: 'clock-outline' },
	approved: { tone: 'success', icon: 'check-decagram-outline' },
	returned: { tone: 'danger', icon: 'undo-variant' },
	retired: { tone: 'neutral', icon: 'archive-outline' },
};

/** A sync state, a review state or `retired`. */
export function StateTag({ state }) {
	const { t } = useTranslation();
	return <Tag {...STATE_LOOKS[state]} label={t(`common.state.${state}`)} />;
}

/** Says so when a record that should have a point has none, or is still waiting for it. */
function LocationTag({ entity, record }) {
	const { t } = useTranslation();
	if (record.awaitingLocation)
		return <Tag icon="crosshairs-gps" label={t('common.location.finding')} />;
	if (!takesLocation(entity) || pointOf(record)) return null;
	return <Tag icon="map-marker-off-outline" label={t('common.location.missing')} />;
}

/** All of a record's tags, then `children`. It is not called submitted until the server has it. */
export function RecordTags({ entity, record, children }) {
	const { status, syncState, reviewState } = record;
	const isOnServer = !syncState || syncState === 'synced';
	return (
		<View className="mt-0.5 flex-row flex-wrap gap-1.5">
			{status === 'retired' && <StateTag state="retired" />}
			{syncState && <StateTag state={syncState} />}
			{reviewState && isOnServer && <StateTag state={reviewState} />}
			<LocationTag entity={entity} record={record} />
			{children}
		</View>
	);
}
