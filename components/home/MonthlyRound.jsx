import { keepPreviousData } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUND_ICONS } from '@/components/entries/icons';
import { RoundProgress } from '@/components/entries/RoundProgress';
import { Button, Group, MonthStepper, Text } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { useFormat } from '@/hooks/useFormat';
import { useMonthParam, useRoundQuery } from '@/hooks/useRound';
import { useRules } from '@/hooks/useSetup';
import { catchUpMonth, countTasks } from '@/lib/monthlyRound';
import { readTasks } from '@/lib/roundReads';

const TOOL_CODES = Object.keys(ROUND_ICONS);

function useCounts(toolCodes, month) {
	async function read(store) {
		const lists = await Promise.all(
			toolCodes.map((toolCode) => readTasks(store, { toolCode, month })),
		);
		return countTasks(lists.flat());
	}
	return useRoundQuery(['roundCounts', toolCodes, month], read, {
		enabled: month !== null,
		placeholderData: keepPreviousData,
	});
}

const ToolProgressRow = memo(function ToolProgressRow({ toolCode, month, counts, isError }) {
	const { t } = useTranslation();
	const waiting = t(isError ? 'common.loadFailed' : 'common.loading');
	return (
		<LinkRow
			icon={ROUND_ICONS[toolCode]}
			title={t(`records.tool.${toolCode}`)}
			href={{ pathname: `/month/${toolCode}`, params: { month } }}
		>
			{counts ? (
				<RoundProgress toolCode={toolCode} counts={counts} />
			) : (
				<Text variant="muted" className="min-h-[46px]">
					{waiting}
				</Text>
			)}
		</LinkRow>
	);
});

/** Holds the query, which renders again whenever Home gains or loses focus. */
function ToolRow({ toolCode, month }) {
	const { data: counts, isError } = useCounts([toolCode], month);
	return <ToolProgressRow {...{ toolCode, month, counts, isError }} />;
}

/** The month and how far each monthly tool has come. Early in a month it recalls the last one. */
export function MonthlyRound() {
	const { t } = useTranslation();
	const format = useFormat();
	const [month, setMonth] = useMonthParam();
	const lastMonth = catchUpMonth(useRules());
	const stillDue = useCounts(TOOL_CODES, lastMonth).data?.due;
	return (
		<Group>
			<MonthStepper value={month} onChange={setMonth} />
			{TOOL_CODES.map((toolCode) => (
				<ToolRow key={toolCode} toolCode={toolCode} month={month} />
			))}
			{lastMonth !== null && month > lastMonth && stillDue > 0 && (
				<Button
					variant="plain"
					icon="calendar-arrow-left"
					label={t('home.catchUp', {
						month: format.month(lastMonth),
						due: format.number(stillDue),
					})}
					onPress={() => setMonth(lastMonth)}
				/>
			)}
		</Group>
	);
}
