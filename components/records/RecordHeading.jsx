import { View } from 'react-native';

import { RecordTags } from '@/components/records/RecordTags';
import { RecordTitle } from '@/components/records/RecordTitle';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinParts } from '@/lib/format';

/** The top of a record's own screen: its title, who wrote it, and its tags. */
export function RecordHeading({ entity, record, names }) {
	const { t, nameOf } = useWords(entity, [], names);
	const { createdBy, updatedBy } = record;
	const credit = (key, id) => nameOf(id) && t(key, { name: nameOf(id) });
	return (
		<View className="gap-1 px-1">
			<RecordTitle variant="heading" entity={entity} record={record} names={names} />
			<Text variant="muted" className="-mt-1">
				{joinParts(
					credit('review.by', createdBy),
					updatedBy !== createdBy && credit('review.changedBy', updatedBy),
				)}
			</Text>
			<RecordTags entity={entity} record={record} />
		</View>
	);
}
