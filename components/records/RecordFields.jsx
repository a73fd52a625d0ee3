import { Group } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/Row';
import { useWords } from '@/hooks/useWords';
import { recordRows, showsAny } from '@/lib/recordText';

/**
 * Any record's fields as labels and values, with names in place of ids. `only` and `omit` list
 * field names; `names` is as for `useWords`.
 */
export function RecordFields({ entity, record, names, only, omit = [] }) {
	const rows = recordRows(entity, record, useWords(entity, [record], names)).filter(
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
