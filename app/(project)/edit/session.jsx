import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordField, RecordSheet, VillageField } from '@/components/forms';
import { AttendanceFields } from '@/components/tools/AttendanceFields';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSetup } from '@/hooks/useSetup';
import { kindName } from '@/lib/activityText';
import { ENTITIES } from '@/schemas/entities';

const KINDS = ENTITIES.session.fields.kind.choices;

export default function SessionForm() {
	const { t } = useTranslation();
	const { id, kind, villageId } = useLocalSearchParams();
	const { user } = useSetup();
	const form = useRecordForm({
		entity: 'session',
		id,
		fixed: { kind: KINDS.includes(kind) ? kind : KINDS[0] },
		defaults: { villageId, facilitator: user.name },
	});
	const openedKind = useWatch({ control: form.control, name: 'kind' });

	function clearGroup() {
		form.setValue('groupId', null);
		form.setValue('presentMemberIds', []);
	}

	return (
		<RecordSheet form={form} title={kindName('session', { kind: openedKind }, t)}>
			<RecordField name="date" />
			<RecordField name="topic" />
			<RecordField name="facilitator" autoCapitalize="words" />
			<VillageField onChosen={clearGroup} />
			<AttendanceFields />
		</RecordSheet>
	);
}
