import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeRow } from '@/api/admin';
import { Card, List, Screen, SearchBox, Tag, Text, toast } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useAdminAction, useAdminRows } from '@/hooks/useAdmin';
import { useSearch } from '@/hooks/useSearch';

const isRetired = ({ status }) => status === 'retired';

/** The menu item that retires a row after asking, or restores it. */
function useStatusAction(collection, { row, label }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const act = useAdminAction();
	const say = (key) => t([`admin.${collection}.${key}`, `admin.${key}`], { name: label });
	const setStatus = (status) =>
		act(
			(client) => changeRow(client, collection, row.id, { status }),
			() => toast(t('forms.saved')),
		);

	async function retire() {
		const question = {
			title: say('retireTitle'),
			message: say('retireMessage'),
			label: say('retire'),
		};
		if (await confirm({ ...question, destructive: true })) await setStatus('retired');
	}
	return isRetired(row)
		? { label: say('restore'), icon: 'restore', onPress: () => setStatus('active') }
		: { label: say('retire'), icon: 'archive-outline', destructive: true, onPress: retire };
}

function ItemCard({ collection, item, actions, onEdit }) {
	const { t } = useTranslation();
	const statusAction = useStatusAction(collection, item);
	const edit = { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit };
	const tag = isRetired(item.row)
		? { icon: 'archive-outline', label: t([`admin.${collection}.retired`, 'common.state.retired']) }
		: item.tag;
	return (
		<Card name={item.label} onPress={onEdit} actions={[edit, ...actions, statusAction]}>
			<Text variant="strong">{item.label}</Text>
			<Text variant="muted" numberOfLines={4}>
				{item.detail}
			</Text>
			{tag && <Tag {...tag} />}
		</Card>
	);
}

/**
 * The searchable screen of one `collection`, retired rows last. `describe(row)`, which must keep
 * its identity, gives `{ label, detail, tag? }`; `actionsOf(row)` adds to an active row's menu.
 * `header` and `empty` are those of `List`.
 */
export function AdminList({ collection, formPath, describe, actionsOf, header, empty }) {
	const { t } = useTranslation();
	const router = useRouter();
	const query = useAdminRows(collection);
	const [search, setSearch] = useState('');
	const items = useMemo(
		() =>
			(query.data ?? [])
				.map((row) => ({ id: row.id, row, ...describe(row) }))
				.sort((a, b) => isRetired(a.row) - isRetired(b.row)),
		[query.data, describe],
	);
	const matches = useSearch(items, search);
	const say = (key) => t(`admin.${collection}.${key}`);
	const openForm = (params) => router.navigate({ pathname: formPath, params });
	return (
		<Screen title={say('title')} scroll={false}>
			<List
				query={query}
				items={matches}
				searching={search !== ''}
				toolbar={items.length > 0 && <SearchBox value={search} onChange={setSearch} />}
				header={header}
				renderItem={(item) => (
					<ItemCard
						collection={collection}
						item={item}
						actions={(!isRetired(item.row) && actionsOf?.(item.row)) || []}
						onEdit={() => openForm({ id: item.id })}
					/>
				)}
				empty={empty}
				add={{ label: say('add'), onPress: () => openForm() }}
			/>
		</Screen>
	);
}
