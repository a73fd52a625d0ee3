import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS, RecordFields, RecordNotices, RecordTags } from '@/components/records';
import { Button, Group, QueryState, Row, Screen, SectionHeading, Tag } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecords';
import { useRetireActions } from '@/hooks/useRetire';
import { useRules } from '@/hooks/useSetup';
import { useVillageName } from '@/hooks/useVillageName';
import { monthOfDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { isEditable } from '@/lib/recordLife';
import { ownName } from '@/lib/recordText';
import { editHref } from '@/lib/routes';

function Details({ entity, record }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<>
			<SectionHeading title={t('households.profile.details')} />
			<RecordFields entity={entity} record={record} omit={['memberIds']} />
			<Group>
				<Row
					icon="history"
					title={t('households.profile.history')}
					subtitle={!record.updatedAt && t('households.profile.historyLater')}
					onPress={record.updatedAt && (() => router.navigate(`/history/${record.id}`))}
				/>
			</Group>
		</>
	);
}

function MonthButton({ toolCode, subjectId }) {
	const { t } = useTranslation();
	const format = useFormat();
	const router = useRouter();
	const month = monthOfDate(useRules().today);
	return (
		<Button
			icon={ENTITY_ICONS.entry}
			label={t('households.profile.enterMonth', { month: format.month(month) })}
			onPress={() => router.navigate(editHref('entry', { toolCode, subjectId, month }))}
		/>
	);
}

/**
 * The screen of the household or collective that the route names: its state, `children(record)`
 * and then its fields, with the actions that edit it, retire it and enter its month in a tool.
 */
export function RegisterProfile({ entity, toolCode, children }) {
	const { t } = useTranslation();
	const router = useRouter();
	const format = useFormat();
	const goBack = useGoBack();
	const retireActions = useRetireActions();
	const query = useRecord(entity, useLocalSearchParams().id);
	const record = query.data;
	const village = useVillageName(record?.villageId);
	const isOpen = record && isEditable(entity, record);
	const edit = {
		label: t('common.edit'),
		onPress: () => router.navigate(editHref(entity, record)),
	};
	return (
		<Screen
			title={record ? ownName(record) : t(`records.entity.${entity}`)}
			subtitle={joinParts(village, record?.hamlet)}
			action={isOpen && edit}
			footer={isOpen && <MonthButton toolCode={toolCode} subjectId={record.id} />}
			actions={record ? retireActions(entity, record, goBack) : []}
		>
			<QueryState query={query}>
				{() => (
					<>
						<RecordTags entity={entity} record={record}>
							{record.phone && <Tag icon="phone-outline" label={record.phone} />}
							{record.type && (
								<Tag
									icon={ENTITY_ICONS.collective}
									label={format.choice('collectiveType', record.type)}
								/>
							)}
						</RecordTags>
						<RecordNotices record={record} />
						{children(record)}
						<Details entity={entity} record={record} />
					</>
				)}
			</QueryState>
		</Screen>
	);
}
