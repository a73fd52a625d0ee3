import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';
import { isRetirable } from '@/lib/recordLife';
import { ownName } from '@/lib/recordText';
import { TOOLS } from '@/schemas/entry';

/** How many members and monthly entries leave the lists along with a record. */
async function countDependants(store, entity, { id, villageId }) {
	if (!Object.values(TOOLS).some(({ subject }) => subject === entity)) return {};
	const members = await store.list('member', { villageId, where: { householdId: id } });
	const subjects = new Set([id, ...members.map((member) => member.id)]);
	const entries = await store.list('entry', { villageId });
	return {
		members: members.length,
		entries: entries.filter(({ subjectId }) => subjects.has(subjectId)).length,
	};
}

/** `await retire(entity, record)` says what would follow, asks, and tells whether it was done. */
export function useRetire() {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const confirm = useConfirm();
	const format = useFormat();

	async function ask(entity, record) {
		const losses = Object.entries(await countDependants(store, entity, record))
			.filter(([, count]) => count > 0)
			.map(([kind, count]) => t(`common.retire.${kind}`, { count }));
		const name = ownName(record);
		return confirm({
			title: name ? t('common.retire.named', { name }) : t('common.retire.unnamed'),
			message: [...losses, t('common.retire.follows')].join(' '),
			label: t('common.retire.action'),
			destructive: true,
		});
	}

	return async (entity, record) => {
		try {
			if (!(await ask(entity, record))) return false;
			await store.retire(entity, record);
			toast(t('common.retire.done'));
			return true;
		} catch (error) {
			toast(format.error(error), 'danger');
			return false;
		}
	};
}

/** `retireActions(entity, record, onRetired?)`: a menu's Retire item, or none where it is barred. */
export function useRetireActions() {
	const { t } = useTranslation();
	const retire = useRetire();
	return (entity, record, onRetired) => {
		if (!isRetirable(record)) return [];
		const onPress = async () => (await retire(entity, record)) && onRetired?.();
		return [
			{ label: t('common.retire.action'), icon: 'archive-outline', destructive: true, onPress },
		];
	};
}
