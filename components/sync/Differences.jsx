import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Group, Text } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { classes } from '@/lib/classes';
import { conflictRows } from '@/lib/conflictRows';

function Side({ name, text, ground }) {
	return (
		<View accessible className={classes('flex-1 rounded-card px-3 py-2', ground)}>
			<Text variant="caption">{name}</Text>
			<Text variant="strong">{text}</Text>
		</View>
	);
}

function Difference({ row: { label, mine, server, isHers, isList } }) {
	const { t } = useTranslation();
	return (
		<View role="group" aria-label={label} className="gap-1.5 p-3">
			<Text variant="strong">{label}</Text>
			<View className="flex-row gap-2">
				<Side
					name={t('sync.conflict.mine')}
					text={mine}
					ground={isHers ? 'bg-tint-soft' : 'bg-background'}
				/>
				<Side name={t('sync.conflict.server')} text={server} ground="bg-background" />
			</View>
			{isList && <Text variant="caption">{t('sync.conflict.onlyDifferent')}</Text>}
			{!isHers && <Text variant="caption">{t('sync.conflict.notHers')}</Text>}
		</View>
	);
}

/** The fields in which her record and the server's differ, side by side. */
export function Differences({ conflict }) {
	const { t } = useTranslation();
	const { entity, record, server } = conflict;
	const rows = conflictRows(conflict, useWords(entity, [record, server]));
	if (rows.length === 0) return <Text>{t('sync.conflict.same')}</Text>;
	return (
		<Group>
			{rows.map((row) => (
				<Difference key={row.key} row={row} />
			))}
		</Group>
	);
}
