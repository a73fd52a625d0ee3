import { Text } from '@/components/ui';
import { kindName, recordSummary, whereAndWhen } from '@/lib/activityText';
import { joinParts } from '@/lib/format';
import { recordTitle } from '@/lib/recordText';

/** The lines that name a record in a reviewer's list, with its village and its last editor. */
export function ItemSummary({ item: { entity, record }, words }) {
	const summary = recordSummary(entity, record, words);
	return (
		<>
			<Text variant="caption" className="pr-9">
				{kindName(entity, record, words.t)}
			</Text>
			<Text variant="heading" className="-my-1 pr-9">
				{recordTitle(entity, record, words)}
			</Text>
			<Text variant="muted">
				{joinParts(whereAndWhen(entity, record, words), words.nameOf(record.updatedBy))}
			</Text>
			{summary !== '' && <Text variant="strong">{summary}</Text>}
		</>
	);
}
