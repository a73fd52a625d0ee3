import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRow, changeRow } from '@/api/admin';
import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useGoBack } from '@/hooks/useGoBack';
import { useServerForm } from '@/hooks/useServerForm';

/** Sends only what was edited, so that a colleague's change to another field stands. */
function sendEdits(client, collection, id, opened, values) {
	const edits = Object.entries(values).filter(
		([name, value]) => JSON.stringify(value) !== JSON.stringify(opened?.[name]),
	);
	return edits.length > 0 ? changeRow(client, collection, id, Object.fromEntries(edits)) : {};
}

/** Asks before a form with typing in it closes, until the returned function is called. */
function useLeaveQuestion(isDirty) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const isFree = useRef(false);
	usePreventRemove(isDirty, async ({ data }) => {
		const question = {
			title: t('forms.leave.title'),
			message: t('admin.unsaved'),
			label: t('forms.leave.action'),
			destructive: true,
		};
		if (isFree.current || (await confirm(question))) navigation.dispatch(data.action);
	});
	return () => {
		isFree.current = true;
	};
}

/**
 * A `useServerForm` that adds to a `collection`, or changes its row `id`, unless it has a `send`
 * of its own. It then syncs, so that this phone's set-up follows, closes, and calls `onSaved(reply)`.
 */
export function useAdminForm({ collection, id, schema, defaults, send, onSaved }) {
	const { t } = useTranslation();
	const { sync } = useWorkspace();
	const goBack = useGoBack();
	const [opened] = useState(() => schema.safeParse(defaults).data);
	const saveRow = (client, values) =>
		id ? sendEdits(client, collection, id, opened, values) : addRow(client, collection, values);
	const form = useServerForm({ schema, defaults, send: send ?? saveRow, onSaved: finish });
	const allowLeaving = useLeaveQuestion(form.formState.isDirty);

	function finish(reply) {
		sync.run();
		toast(t('forms.saved'));
		allowLeaving();
		goBack();
		onSaved?.(reply);
	}
	return form;
}
