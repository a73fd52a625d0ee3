import { Group } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWords } from '@/hooks/useWords';
import { recordRows, showsAny } from '@/lib/recordText';

/**
 * Any record's fields as labels and values, with names in place of ids. `only` and `omit` list
 * field names; `names` is as for `useWords`.
 */
export function RecordFields({ entity, record, names, only, omit = [] }) {
	const words = useWords(entity, [record], names);
	if (words.isLoading) return <Skeleton rows={2} />;
	const rows = recordRows(entity, record, words).filter(
		(row) => (!only || showsAny(row, only)) && !showsAny(row, omit),
	);
	return (
		<Group>
			{rows.map(({ key, label, text }) => (
				<ValueRow key={key} label={label} text={text} />
			))}
		</Group>
	);
}
