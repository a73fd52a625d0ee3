import { keepPreviousData } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrendLine } from '@/components/charts/TrendLine';
import { MonthStrip } from '@/components/entries/MonthStrip';
import { RecordTags } from '@/components/records';
import { Button, Card, Group, QueryState, Row, SectionHeading, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStoreQuery } from '@/hooks/useRecords';
import { useRules } from '@/hooks/useSetup';
import { useWords } from '@/hooks/useWords';
import { unique } from '@/lib/collections';
import { monthOfDate, monthsBetween, shiftMonth } from '@/lib/dates';
import { entrySummary } from '@/lib/entryText';
import { allowedMonth, countTasks, historyOf } from '@/lib/monthlyRound';
import { editHref } from '@/lib/routes';

const MONTHS_AT_A_TIME = 6;

function useHistory(toolCode, subject, months) {
	async function read(store) {
		const where = { toolCode, subjectId: subject.id };
		const entries = await store.list('entry', { villageId: subject.villageId, months, where });
		return historyOf({ toolCode, subject, months, entries, rules: store.rules() });
	}
	return useStoreQuery(['entryHistory', toolCode, subject, months], ['entry', 'setup'], read, {
		placeholderData: keepPreviousData,
	});
}

function Overview({ history, onOpen }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { due, done } = countTasks(history);
	const span = unique([history[0].month, history.at(-1).month]).map(format.shortMonth);
	return (
		<Card className="gap-2 pb-2">
			<View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
				<Text variant="caption">{span.join(' – ')}</Text>
				{due > 0 && <Tag tone="warning" label={t('entries.history.gaps', { count: due })} />}
				{due === 0 && done > 0 && <Tag tone="success" label={t('entries.history.noGaps')} />}
			</View>
			<MonthStrip history={history} onOpen={onOpen} />
		</Card>
	);
}

function SavingsTrend({ history }) {
	const { t } = useTranslation();
	const format = useFormat();
	if (!history.some(({ entry }) => entry)) return null;
	const label = t('entries.history.savings');
	const points = history.map(({ month, entry }) => ({ month, value: entry?.values.savingsTotal }));
	return (
		<Card>
			<Text variant="strong">{label}</Text>
			<TrendLine label={label} points={points} formatValue={format.money} />
		</Card>
	);
}

function Entries({ history, onOpen, onOlder }) {
	const words = useWords('entry');
	const { t, format } = words;
	const entries = history.flatMap(({ entry }) => entry ?? []).reverse();
	return (
		<Group>
			{entries.map((entry) => (
				<Row
					key={entry.id}
					title={format.month(entry.month)}
					subtitle={entrySummary(entry, words)}
					onPress={() => onOpen(entry.month)}
				>
					{entry.reviewState === 'returned' && <Text numberOfLines={3}>{entry.reviewComment}</Text>}
					<RecordTags entity="entry" record={entry} />
				</Row>
			))}
			{entries.length === 0 && (
				<Text variant="muted" className="p-4">
					{t('entries.history.empty')}
				</Text>
			)}
			{onOlder && <Button variant="plain" label={t('entries.history.older')} onPress={onOlder} />}
		</Group>
	);
}

/**
 * A subject's entries in one monthly tool, under its own heading: the latest months with their
 * gaps, a collective's savings trend, and each entry. Older months are read on request.
 */
export function EntryHistory({ toolCode, subject }) {
	const { t } = useTranslation();
	const router = useRouter();
	const rules = useRules();
	const [monthCount, setMonthCount] = useState(MONTHS_AT_A_TIME);
	const last = monthOfDate(rules.today);
	const first = allowedMonth(shiftMonth(last, 1 - monthCount), rules);
	const query = useHistory(toolCode, subject, monthsBetween(first, last));
	const hasOlder = first > monthOfDate(rules.activeFrom);
	const showOlder = () => setMonthCount(monthCount + MONTHS_AT_A_TIME);
	const open = (month) =>
		router.navigate(editHref('entry', { toolCode, subjectId: subject.id, month }));
	const add = { label: t('entries.history.add'), icon: 'plus', onPress: () => open(last) };
	return (
		<>
			<SectionHeading
				title={t('entries.history.title')}
				action={subject.status !== 'retired' && add}
			/>
			<QueryState query={query}>
				{(history) => (
					<>
						<Overview history={history} onOpen={open} />
						{toolCode === 'collective_progress' && <SavingsTrend history={history} />}
						<Entries history={history} onOpen={open} onOlder={hasOlder && showOlder} />
					</>
				)}
			</QueryState>
		</>
	);
}
