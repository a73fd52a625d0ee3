import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateTag } from '@/components/records';
import { Banner, Button, Group, QueryState, Row, SectionHeading, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useMemberOptions } from '@/hooks/useMemberOptions';
import { useStoreQuery } from '@/hooks/useRecords';
import { isTooFew } from '@/lib/memberships';
import { isEditable } from '@/lib/recordLife';
import { countActive } from '@/lib/rosters';

const PAGE = 25;

const useActiveCount = (collective) =>
	useStoreQuery(['activeCount', collective.memberIds], ['member', 'household'], (store) =>
		countActive(store, collective),
	).data;

function useChangeAction(collective) {
	const { t } = useTranslation();
	const router = useRouter();
	const href = { pathname: '/edit/collective', params: { id: collective.id, show: 'members' } };
	const onPress = () => router.navigate(href);
	return isEditable('collective', collective) && { label: t('collectives.changeMembers'), onPress };
}

function Person({ member, label, detail }) {
	const router = useRouter();
	return (
		<Row title={label} onPress={() => router.navigate(`/household/${member.householdId}`)}>
			<Text variant="caption">{detail}</Text>
			{member.syncState !== 'synced' && <StateTag state={member.syncState} />}
		</Row>
	);
}

function People({ people, activeCount }) {
	const { t } = useTranslation();
	const [limit, setLimit] = useState(PAGE);
	return (
		<Group>
			{people.slice(0, limit).map((person) => (
				<Person key={person.member.id} {...person} />
			))}
			{people.length > limit && (
				<Button
					variant="plain"
					label={t('common.showMore', { count: people.length - limit })}
					onPress={() => setLimit(limit + PAGE)}
				/>
			)}
			{activeCount > people.length && (
				<Text variant="muted" className="p-4">
					{t('common.record.others', { count: activeCount - people.length })}
				</Text>
			)}
		</Group>
	);
}

/** Warns when so many members have been retired that a collective has too few. */
export function TooFewWarning({ collective }) {
	const { t } = useTranslation();
	const activeCount = useActiveCount(collective);
	const change = useChangeAction(collective);
	if (!isTooFew(activeCount)) return null;
	const figures = { number: activeCount, minimum: LIMITS.collectiveMinimum };
	return (
		<Banner
			tone="warning"
			title={t('collectives.tooFew.title')}
			message={t('collectives.tooFew.message', figures)}
			action={change}
		/>
	);
}

/** A collective's active members. Each leads to her household. */
export function Roster({ collective }) {
	const { t } = useTranslation();
	const activeCount = useActiveCount(collective);
	const query = useMemberOptions({ among: collective.memberIds });
	return (
		<>
			<SectionHeading
				title={t('households.members', { number: activeCount ?? '…' })}
				action={useChangeAction(collective)}
			/>
			<QueryState query={query}>{(people) => <People {...{ people, activeCount }} />}</QueryState>
		</>
	);
}
