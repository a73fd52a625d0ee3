import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteUser } from '@/api/admin';
import { AdminList } from '@/components/admin/AdminList';
import { useAdminAction, useInvitationReport } from '@/hooks/useAdmin';
import { useSetup } from '@/hooks/useSetup';
import { indexById } from '@/lib/collections';
import { joinParts } from '@/lib/format';

function villagesOf({ role, villageIds }, villages, t) {
	if (role === 'admin') return t('common.allVillages');
	if (villageIds.length === 0) return t('admin.users.noVillages');
	return villageIds.flatMap((id) => villages.get(id)?.name ?? []).join(', ');
}

const describeWith = (villages, t) => (user) => ({
	label: user.name,
	detail: `${user.email}\n${joinParts(t(`records.choices.role.${user.role}`), villagesOf(user, villages, t))}`,
	tag: user.invited && { tone: 'warning', icon: 'email-outline', label: t('admin.users.invited') },
});

export default function UsersScreen() {
	const { t } = useTranslation();
	const { allVillages } = useSetup();
	const act = useAdminAction();
	const report = useInvitationReport();
	const describe = useMemo(() => describeWith(indexById(allVillages), t), [allVillages, t]);

	const invite = ({ id, email }) => ({
		label: t('admin.users.invite'),
		icon: 'email-outline',
		onPress: () =>
			act(
				(client) => inviteUser(client, id),
				(reply) => report({ ...reply, email }),
			),
	});
	return (
		<AdminList
			collection="users"
			formPath="/admin/edit/user"
			describe={describe}
			actionsOf={(user) => (user.invited ? [invite(user)] : [])}
		/>
	);
}
