import { useTranslation } from 'react-i18next';

import { Card, Group, Row, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { joinParts } from '@/lib/format';

/** Why some rows are left out: their numbers, the cell and the reason. */
export function ReasonCard({ item, tone }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { count, rows, sheet, field, value } = item;
	const column = item.column ?? (field && t(`importer.column.${field}`));
	return (
		<Card>
			<Tag tone={tone} label={joinParts(sheet, t('importer.rows', { count, rows }))} />
			{Boolean(column) && <Text variant="strong">{value ? `${column}: ${value}` : column}</Text>}
			<Text>{format.error(item)}</Text>
		</Card>
	);
}

function PersonDetails({ person }) {
	const { t, format, rules, nameOf } = useWords('member');
	const { relations, categories } = rules.lists;
	return (
		<>
			<Text>
				{joinParts(
					format.choice('sex', person.sex),
					person.birthYear,
					format.option(relations, person.relation),
				)}
			</Text>
			<Text variant="caption">
				{joinParts(
					t('importer.household', { name: person.headName }),
					nameOf(person.villageId),
					person.hamlet,
					format.option(categories, person.category),
					t('importer.acres', { count: person.landAcres }),
					person.phone,
					format.date(person.registeredOn),
				)}
			</Text>
			{person.joinsExisting && <Tag tone="info" label={t('importer.joinsExisting')} />}
		</>
	);
}

/** A new person or village, as its row was understood. */
export function NewRowCard({ item, tone }) {
	const { t } = useTranslation();
	return (
		<Card>
			<Tag
				tone={tone}
				label={joinParts(item.sheet, t('importer.rows', { count: 1, rows: item.row }))}
			/>
			<Text variant="strong">{item.name}</Text>
			{item.headName ? (
				<PersonDetails person={item} />
			) : (
				<Text>{joinParts(item.block, item.district)}</Text>
			)}
		</Card>
	);
}

/** What each column of a sheet was taken for. */
export function ColumnsCard({ item: { name, headerRow, columns } }) {
	const { t } = useTranslation();
	const unread = columns.filter(({ field }) => !field).map(({ heading }) => heading);
	return (
		<Group>
			<Row title={joinParts(name, t('importer.headerRow', { row: headerRow }))} />
			{unread.length > 0 && (
				<Row
					icon="eye-off-outline"
					tone="warning"
					title={t('importer.notRead')}
					subtitle={unread.join(', ')}
				/>
			)}
			{columns
				.filter(({ field }) => field)
				.map(({ heading, field }) => (
					<Row
						key={field}
						icon="check"
						tone="success"
						title={heading}
						subtitle={t('importer.readAs', { name: t(`importer.column.${field}`) })}
					/>
				))}
		</Group>
	);
}
