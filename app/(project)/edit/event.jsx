import { useLocalSearchParams } from 'expo-router';

import { RecordField, RecordSheet, VillageField } from '@/components/forms';
import { useRecordForm } from '@/hooks/useRecordForm';

export default function EventForm() {
	const { id, villageId } = useLocalSearchParams();
	const form = useRecordForm({ entity: 'event', id, defaults: { villageId } });
	return (
		<RecordSheet form={form}>
			<RecordField name="type" />
			<RecordField name="date" />
			<VillageField />
			<RecordField name="place" />
			<RecordField name="femaleCount" />
			<RecordField name="maleCount" />
			<RecordField name="summary" />
		</RecordSheet>
	);
}
