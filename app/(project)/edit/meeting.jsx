import { useLocalSearchParams } from 'expo-router';

import { RecordField, RecordSheet, VillageField } from '@/components/forms';
import { useRecordForm } from '@/hooks/useRecordForm';

export default function MeetingForm() {
	const { id, villageId } = useLocalSearchParams();
	const form = useRecordForm({ entity: 'meeting', id, defaults: { villageId } });
	return (
		<RecordSheet form={form}>
			<VillageField />
			<RecordField name="date" />
			<RecordField name="menCount" />
			<RecordField name="womenCount" />
			<RecordField name="issues" />
			<RecordField name="actions" />
		</RecordSheet>
	);
}
