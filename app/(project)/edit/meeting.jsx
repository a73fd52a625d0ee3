import { useLocalSearchParams } from 'expo-router';

import { RecordField, RecordSheet, VillageField } from '@/components/forms';
import { useRecordForm } from '@/hooks/useRecordForm';

export default function MeetingForm() {
	const { id } = useLocalSearchParams();
	const form = useRecordForm({ entity: 'meeting', id });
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
