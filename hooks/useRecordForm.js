import { useState } from 'react';
import { get, set } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useDraftKeeper } from '@/hooks/useDraftKeeper';
import { useFormCore } from '@/hooks/useFormCore';
import { useFormOpening } from '@/hooks/useFormOpening';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecordSave } from '@/hooks/useRecordSave';
import { useRemoveDraft } from '@/hooks/useRemoveDraft';
import { checkChanges } from '@/lib/formChanges';
import { takesLocation } from '@/lib/recordLife';
import { waitForNextFrame } from '@/lib/scheduling';

// A local save usually ends sooner, and showing its spinner would render the form twice more.
const SAVING_DELAY_MS = 300;

/** A resolver whose valid result is `{ changes }`: the form's own record, then the related ones. */
const resolverFor =
	(store, { entity, toRecord = (values) => values, related = () => [] }) =>
	async (values) => {
		const typed = [{ entity, record: toRecord(values) }, ...(await related(values, store))];
		const { changes, problems } = checkChanges(typed, store.rules());
		const errors = {};
		for (const { field, code } of problems) {
			if (!get(errors, field)) set(errors, field, { type: 'rule', message: code });
		}
		return { errors, values: problems.length > 0 ? {} : { changes } };
	};

/**
 * The form of one record, for a `RecordSheet`. It keeps typing as a draft, saves once, and
 * captures the location afterwards. Values may hold more than the record's fields.
 *
 * @param {object} options
 * @param {string} options.entity
 * @param {string} [options.id] A record's or a draft's; none means new. A new id reopens the form.
 * @param {object} [options.hint] `{ villageId?, month? }`, to find the record without its history.
 * @param {object} [options.fixed] Values set by the route. A draft is offered back only if it has them.
 * @param {object|Function} [options.defaults] More values of a new record, or `async (store) => values`.
 * @param {Function} [options.extras] `async (record, store) => values` to add to a stored record's.
 * @param {Function} [options.toRecord] `(values) => record`, where the two differ.
 * @param {Function} [options.related] `async (values, store) => [{ entity, record, opened?, path?,
 *   errorField? }]`: other records to check and to save in the same write; see `checkChanges`.
 * @param {Function} [options.beforeSave] `async (record, opened) => boolean`; it may ask a question.
 * @param {Function} [options.onSaved] `(record) => void`; by default the sheet closes.
 * @returns React Hook Form's methods, with `save()`, `saveThen(onSaved)`, `keepDraft()`,
 *   `dropDraft()`, `ready`, `isNew` and `opened`.
 */
export function useRecordForm(options) {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const goBack = useGoBack();
	const write = useRecordSave();
	const removeDraft = useRemoveDraft();
	const { entity, beforeSave = () => true, onSaved = goBack } = options;
	const [relocate, setRelocate] = useState(false);
	const form = useFormCore({
		resolver: resolverFor(store, options),
		savingDelayMs: SAVING_DELAY_MS,
	});
	const opening = useFormOpening(options, ({ values }) => {
		form.reset(values);
		setRelocate(false);
	});
	const { keeper, isKept } = useDraftKeeper(entity, opening.data, form);
	const { values: { id } = {}, opened = null, isNew = false } = opening.data ?? {};

	const saveThen = (afterwards) =>
		form.submit(async ({ changes: [own, ...others] }) => {
			if (keeper.isClosed() || !(await beforeSave(own.record, opened))) return;
			const locate = takesLocation(entity) && (isNew || relocate);
			await keeper.closeWith(() => write([{ ...own, opened }, ...others], { locate }));
			toast(t('forms.saved'));
			// Otherwise the toast is batched with the much slower render of the next screen.
			await waitForNextFrame();
			await afterwards(own.record);
		});

	async function startOver() {
		if (!(await keeper.closeWith(() => removeDraft(id)))) return;
		opening.reopen(opened || entity === 'entry' ? id : undefined);
	}

	return {
		...form,
		entity,
		opening,
		opened,
		isKept,
		relocate,
		setRelocate,
		startOver,
		saveThen,
		ready: Boolean(keeper),
		isNew: isNew || !options.id,
		save: () => saveThen(onSaved),
		keepDraft: () => keeper.flush(),
		dropDraft: () => keeper.closeWith(() => store.removeDraft(id)),
	};
}
