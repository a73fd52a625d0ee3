import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { EntryFields } from '@/components/entries/EntryFields';
import { EntryMonth } from '@/components/entries/EntryMonth';
import { RoundFinished } from '@/components/entries/RoundFinished';
import { RecordSheet } from '@/components/forms';
import { Banner } from '@/components/ui';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRetireActions } from '@/hooks/useRetire';
import { useWords } from '@/hooks/useWords';
import { subjectDetail } from '@/lib/entryText';
import { ownName } from '@/lib/recordText';
import { readNextDue } from '@/lib/roundReads';
import { entryId } from '@/schemas/entry';

function useRetireMenu(form) {
	const retireActions = useRetireActions();
	const goBack = useGoBack();
	async function leave() {
		if (form.ready) await form.dropDraft();
		goBack();
	}
	return form.opened ? retireActions('entry', form.opened, leave) : [];
}

/**
 * The one form of the three monthly tools, for one subject and month. "Save and next" goes on to
 * the next due subject, and with `onlyVillageId` it stops when that village is done.
 */
export function EntryForm({ toolCode, month, subject, household, earlier, onlyVillageId }) {
	const words = useWords('entry');
	const { t } = words;
	const { store } = useWorkspace();
	const navigation = useNavigation();
	const [finished, setFinished] = useState(null);
	const fixed = { toolCode, month, subjectId: subject.id, villageId: subject.villageId };
	const id = entryId(toolCode, subject.id, month);
	const form = useRecordForm({ entity: 'entry', id, fixed, hint: fixed });
	const actions = useRetireMenu(form);

	const turnTo = (next) =>
		navigation.setParams({ subjectId: next.id, village: onlyVillageId && next.villageId });

	async function goOn() {
		const next = await readNextDue(store, { toolCode, month, subject });
		if (next && (!onlyVillageId || next.villageId === onlyVillageId)) turnTo(next);
		else setFinished({ next });
	}

	if (finished) {
		return (
			<RoundFinished
				{...{ toolCode, month, ...finished }}
				villageId={onlyVillageId}
				onNext={turnTo}
			/>
		);
	}
	return (
		<RecordSheet
			form={form}
			title={ownName(subject)}
			subtitle={subjectDetail(toolCode, { subject, household }, words)}
			actions={actions}
			header={
				<EntryMonth
					form={form}
					month={month}
					onChange={(to) => navigation.setParams({ month: to })}
				/>
			}
			shown={['values', 'location']}
			next={{ label: t('forms.saveAndNext'), onPress: () => form.saveThen(goOn) }}
		>
			{form.opened?.syncState === 'pending' && <Banner message={t('entries.exists')} />}
			<EntryFields values={form.opening.data?.values} earlier={earlier} />
		</RecordSheet>
	);
}
