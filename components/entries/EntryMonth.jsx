import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useFormat } from '@/hooks/useFormat';
import { useStoreAction } from '@/hooks/useStoreAction';
import { entryId } from '@/schemas/entry';

const hasTyping = ({ values }) => Object.values(values).some((one) => one != null && one !== '');

async function isUntouched(store, entry) {
	const [draft, stored] = await Promise.all([
		store.getDraft(entry.id),
		store.get('entry', entry.id, entry),
	]);
	return !draft && stored?.status !== 'active';
}

/**
 * Turns an entry form to another month. If she has typed June's figures under July, they can go
 * along; otherwise her typing stays behind as a draft.
 */
export function EntryMonth({ form, month, onChange }) {
	const { t } = useTranslation();
	const format = useFormat();
	const confirm = useConfirm();
	const act = useStoreAction();

	const askWhichMonth = (other) =>
		confirm({
			title: t('entries.move.title'),
			message: t('entries.move.message', { from: format.month(month) }),
			choices: [
				{ value: other, label: format.month(other) },
				{ value: month, label: format.month(month), variant: 'secondary' },
			],
		});

	/** Tells whether the typing is safe, and so whether the month can change. */
	async function placeTyping(store, other) {
		const typed = form.getValues();
		const values = { ...typed, month: other, id: entryId(typed.toolCode, typed.subjectId, other) };
		const canMove = form.isNew && hasTyping(typed) && (await isUntouched(store, values));
		const meant = canMove ? await askWhichMonth(other) : month;
		if (meant !== other) return meant === month && form.keepDraft();
		await store.putDraft({ id: values.id, entity: 'entry', values, opened: null });
		return form.dropDraft();
	}

	const step = (other) =>
		act(async (store) => (!form.ready || (await placeTyping(store, other))) && onChange(other));

	return <MonthStepper value={month} onChange={step} />;
}
