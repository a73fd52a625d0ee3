import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ROUND_ICONS } from '@/components/entries/icons';
import { RoundProgress } from '@/components/entries/RoundProgress';
import { TaskCard } from '@/components/entries/TaskCard';
import {
	Banner,
	List,
	MonthStepper,
	SearchBox,
	SectionHeading,
	VillageFilter,
} from '@/components/ui';
import { useIncrementalList } from '@/hooks/useIncrementalList';
import { useDrafts } from '@/hooks/useRecords';
import { useMonthParam, useRoundQuery } from '@/hooks/useRound';
import { useSearch } from '@/hooks/useSearch';
import { useWords } from '@/hooks/useWords';
import { groupBy } from '@/lib/collections';
import { subjectDetail } from '@/lib/entryText';
import { asksAnything, countTasks } from '@/lib/monthlyRound';
import { ownName } from '@/lib/recordText';
import { readWorklist } from '@/lib/roundReads';

const SECTIONS = ['due', 'done', 'notDue'];

const keyOf = (item) => item.heading ?? item.subject.id;
const typeOf = (item) => (item.heading ? 'heading' : 'task');

const inWords = (tasks, toolCode, words) =>
	tasks.map((task) => ({
		label: ownName(task.subject),
		detail: subjectDetail(toolCode, task, words),
		...task,
	}));

function withHeadings(tasks) {
	const byState = groupBy(tasks, ({ state }) => state);
	return SECTIONS.filter((state) => byState.has(state)).flatMap((state) => [
		{ heading: state },
		...byState.get(state),
	]);
}

function useDraftedSubjects(month) {
	const drafts = useDrafts().data ?? [];
	return drafts
		.filter(({ values }) => values.month === month)
		.map(({ values }) => values.subjectId);
}

function invitation(toolCode, t, router) {
	const text = (part) => t(`entries.empty.${toolCode}.${part}`);
	const tab = toolCode === 'collective_progress' ? '/collectives' : '/households';
	return {
		icon: ROUND_ICONS[toolCode],
		title: text('title'),
		message: text('message'),
		action: { label: text('action'), onPress: () => router.dismissTo(tab) },
	};
}

/** Who is due and who is done in a monthly tool, for the route's month and village. */
export function Worklist({ toolCode }) {
	const words = useWords('entry');
	const { t, rules } = words;
	const router = useRouter();
	const { village } = useLocalSearchParams();
	const [month, setMonth] = useMonthParam();
	const [search, setSearch] = useState('');
	const round = useMemo(
		() => ({ toolCode, month, villageId: village }),
		[toolCode, month, village],
	);
	const query = useRoundQuery(['worklist', round], (store) => readWorklist(store, round));
	const tasks = useMemo(
		() => inWords(query.data ?? [], toolCode, words),
		[query.data, toolCode, words],
	);
	const matches = useSearch(tasks, search);
	const items = useMemo(() => withHeadings(matches), [matches]);
	const { listProps, resetScroll } = useIncrementalList(items);
	const drafted = useDraftedSubjects(month);

	function showFromTop(change, value) {
		change(value);
		resetScroll();
	}

	function renderItem(item) {
		if (item.heading) return <SectionHeading title={t(`entries.state.${item.heading}`)} />;
		const hasDraft = drafted.includes(item.subject.id);
		return <TaskCard task={item} {...{ round, hasDraft, words }} />;
	}

	return (
		<List
			{...listProps}
			{...{ query, keyOf, renderItem }}
			getItemType={typeOf}
			searching={search !== ''}
			empty={invitation(toolCode, t, router)}
			toolbar={
				<>
					<MonthStepper value={month} onChange={(next) => showFromTop(setMonth, next)} />
					<SearchBox value={search} onChange={(text) => showFromTop(setSearch, text)} />
				</>
			}
			header={
				<>
					<VillageFilter value={village} onChange={(id) => router.setParams({ village: id })} />
					{!asksAnything(toolCode, rules) && (
						<Banner tone="warning" message={t('entries.noQuestions')} />
					)}
					{tasks.length > 0 && search === '' && (
						<View className="-mb-2 px-1">
							<RoundProgress toolCode={toolCode} counts={countTasks(tasks)} />
						</View>
					)}
				</>
			}
		/>
	);
}
