import { RecordTags } from '@/components/records/RecordTags';
import { useRecordTitle } from '@/components/records/RecordTitle';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** A record in a list: its title, a `subtitle`, any `children` and its tags, on a `Card`. */
export function RecordCard({ entity, record, names, subtitle, children, ...card }) {
	const title = useRecordTitle(entity, record, names);
	return (
		<Card name={title} {...card}>
			<Text variant="heading">{title}</Text>
			{Boolean(subtitle) && (
				<Text variant="muted" className="-mt-1">
					{subtitle}
				</Text>
			)}
			{children}
			<RecordTags entity={entity} record={record} />
		</Card>
	);
}
