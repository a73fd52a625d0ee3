import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, QueryState, Row, Screen, Text } from '@/components/ui';
import { useAdminProject } from '@/hooks/useAdmin';

export default function PickListsScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const project = useAdminProject();
	return (
		<Screen title={t('admin.lists.title')}>
			<Text variant="muted">{t('admin.lists.about')}</Text>
			<QueryState query={project}>
				{({ settings }) => (
					<Group>
						{Object.keys(settings.lists)
							.sort()
							.map((name) => (
								<Row
									key={name}
									title={t(`admin.lists.names.${name}`)}
									value={settings.lists[name].filter(({ hidden }) => !hidden).length}
									onPress={() =>
										router.navigate({ pathname: '/admin/edit/list', params: { name } })
									}
								/>
							))}
					</Group>
				)}
			</QueryState>
		</Screen>
	);
}
