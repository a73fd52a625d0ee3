import { useTranslation } from 'react-i18next';

import { listRows, readProject } from '@/api/admin';
import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';
import { useServerMutation, useServerQuery } from '@/hooks/useServer';
import { useSetup } from '@/hooks/useSetup';

/** A query of the project's villages, users, indicators or templates, as the server has them. */
export const useAdminRows = (collection) =>
	useServerQuery(['admin', collection], (client) => listRows(client, collection));

/** A query of the project and its settings, as the server has them. */
export function useAdminProject() {
	const { id } = useSetup().project;
	return useServerQuery(['admin', 'project'], (client) => readProject(client, id));
}

/** `act(request, onDone)` sends `request(client)` and syncs, or says why it failed. */
export function useAdminAction() {
	const format = useFormat();
	const { sync } = useWorkspace();
	const { mutateAsync } = useServerMutation((client, request) => request(client));
	return async (request, onDone) => {
		try {
			onDone(await mutateAsync(request));
			sync.run();
		} catch (error) {
			toast(format.error(error), 'danger');
		}
	};
}

/** `report({ email, invitation })` says how an invitation went. Bad news waits to be read. */
export function useInvitationReport() {
	const { t } = useTranslation();
	const format = useFormat();
	const confirm = useConfirm();
	return ({ email, invitation }) =>
		invitation === 'sent'
			? toast(t('admin.users.invitationSent', { email }))
			: confirm({
					title: t('admin.users.invitationFailed'),
					message: format.error({ code: invitation }),
					choices: [],
					cancelLabel: t('common.close'),
				});
}
