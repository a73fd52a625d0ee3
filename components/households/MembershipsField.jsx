import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms';
import { Banner, Checklist, QueryState } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { sortByText } from '@/lib/sorting';
import { isTooFew, joinedIds, movedCollectives, movesTo } from '@/lib/memberships';

function Shortfall({ collective }) {
	const { t } = useTranslation();
	const words = { name: collective.name, minimum: LIMITS.collectiveMinimum };
	return <Banner tone="warning" message={t('households.member.cannotLeave', words)} />;
}

function Memberships({ collectives, memberId }) {
	const { t } = useTranslation();
	const format = useFormat();
	const label = t('common.tabs.collectives');
	const options = sortByText(collectives, ({ name }) => name).map(({ id, name, type }) => ({
		value: id,
		label: name,
		detail: format.choice('collectiveType', type),
	}));
	return (
		<Field name="moves" label={label}>
			{({ value: moves, onChange }) => (
				<>
					<Checklist
						label={label}
						options={options}
						value={joinedIds(collectives, memberId, moves)}
						onChange={(ids) => onChange(movesTo(collectives, memberId, ids))}
						emptyText={t('households.member.noCollectives')}
					/>
					{movedCollectives(collectives, memberId, moves)
						.filter(({ record }) => isTooFew(record.memberIds.length))
						.map(({ record }) => (
							<Shortfall key={record.id} collective={record} />
						))}
				</>
			)}
		</Field>
	);
}

/** Ticks a member's collectives among those of her village and any other that she is in. */
export function MembershipsField() {
	const [memberId, villageId] = useWatch({ name: ['id', 'villageId'] });
	const isOffered = (one) => one.villageId === villageId || one.memberIds.includes(memberId);
	return (
		<QueryState query={useRecords('collective')}>
			{(all) => <Memberships collectives={all.filter(isOffered)} memberId={memberId} />}
		</QueryState>
	);
}
