import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/context/DialogProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';
import { isRetirable } from '@/lib/recordLife';
import { ownName } from '@/lib/recordText';
import { collectivesLeftShort, readFamily } from '@/lib/rosters';
import { TOOLS } from '@/schemas/entry';

/** How many members and entries leave the lists with a record, and which collectives fall `short`. */
async function readLosses(store, entity, record) {
	if (!Object.values(TOOLS).some(({ subject }) => subject === entity)) return { short: [] };
	const members = await readFamily(store, record);
	const subjects = new Set([record, ...members].map(({ id }) => id));
	const entries = await store.list('entry', { villageId: record.villageId });
	return {
		members: members.length,
		entries: entries.filter(({ subjectId }) => subjects.has(subjectId)).length,
		short: await collectivesLeftShort(store, subjects),
	};
}

/** `await retire(entity, record)` says what would follow, asks, and tells whether it was done. */
export function useRetire() {
	const { t } = useTranslation();
	const { store } = useWorkspace();
	const confirm = useConfirm();
	const format = useFormat();

	async function ask(entity, record) {
		const { short, ...counts } = await readLosses(store, entity, record);
		const shortfalls = short.map(({ name }) => t('collectives.tooFew.follows', { name }));
		const losses = Object.entries(counts)
			.filter(([, count]) => count > 0)
			.map(([kind, count]) => t(`common.retire.${kind}`, { count }));
		const name = ownName(record);
		return confirm({
			title: name ? t('common.retire.named', { name }) : t('common.retire.unnamed'),
			message: [...losses, ...shortfalls, t('common.retire.follows')].join(' '),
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
