import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRow, changeRow } from '@/api/admin';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useServerForm } from '@/hooks/useServerForm';

/** Sends only what was edited, so that a colleague's change to another field stands. */
function sendEdits(client, collection, id, opened, values) {
	const edits = Object.entries(values).filter(
		([name, value]) => JSON.stringify(value) !== JSON.stringify(opened?.[name]),
	);
	return edits.length > 0 ? changeRow(client, collection, id, Object.fromEntries(edits)) : {};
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
