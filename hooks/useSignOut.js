import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useSession } from '@/context/SessionProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';

/** Signs out after asking, with a warning if work has not been sent. */
export function useSignOut() {
	const { t } = useTranslation();
	const { signOut } = useSession();
	const { store } = useWorkspace();
	const confirm = useConfirm();
	return async () => {
		const count = store.unsentCount();
		const warnings = count > 0 ? [t('more.signOut.unsent', { count })] : [];
		const agreed = await confirm({
			title: t('more.signOut.title'),
			message: [...warnings, t('more.signOut.message')].join(' '),
			label: t('more.signOut.action'),
			destructive: true,
		});
		if (agreed) await signOut().catch(() => toast(t('common.unknownError'), 'danger'));
	};
}
