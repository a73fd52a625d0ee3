import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';

/** `await removeDraft(id)` asks first, and tells whether the draft is gone. */
export function useRemoveDraft() {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const confirm = useConfirm();
	const format = useFormat();
	return async (id) => {
		const agreed = await confirm({
			title: t('forms.draft.removeTitle'),
			message: t('forms.draft.removeMessage'),
			label: t('forms.draft.remove'),
			destructive: true,
		});
		try {
			if (agreed) await store.removeDraft(id);
			return agreed;
		} catch (error) {
			toast(format.error(error), 'danger');
			return false;
		}
	};
}
