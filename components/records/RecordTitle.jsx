import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { recordTitle } from '@/lib/recordText';

/** What a record, or a draft's values, is called. `names` is as for `useWords`. */
export function useRecordTitle(entity, record, names) {
	// Only an entry is named after another record.
	const words = useWords(entity, entity === 'entry' ? [record] : [], names);
	return recordTitle(entity, record ?? {}, words);
}

/** `useRecordTitle` as text. */
export function RecordTitle({ entity, record, names, ...props }) {
	return (
		<Text variant="strong" {...props}>
			{useRecordTitle(entity, record, names)}
		</Text>
	);
}
