import { Group, QueryState, SectionHeading, Text } from '@/components/ui';

/**
 * A heading and a card of `renderRow(item)` for a query's items, or of `emptyText`. The `add`
 * action is left out once the `owner` of the rows is retired.
 */
export function RowSection({ title, owner, add, query, renderRow, emptyText }) {
	return (
		<>
			<SectionHeading
				title={title}
				action={add && owner.status !== 'retired' && { icon: 'plus', ...add }}
			/>
			<QueryState query={query}>
				{(items) => (
					<Group>
						{items.map(renderRow)}
						{items.length === 0 && (
							<Text variant="muted" className="p-4">
								{emptyText}
							</Text>
						)}
					</Group>
				)}
			</QueryState>
		</>
	);
}
