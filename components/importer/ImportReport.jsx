import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSummary } from '@/components/importer/ImportSummary';
import { ColumnsCard, NewRowCard, ReasonCard } from '@/components/importer/ReportCards';
import { Banner, Button, Chips, List, Screen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { groupByReason } from '@/lib/rowReasons';

const reasons = (listed) => ({
	count: listed.length,
	items: groupByReason(listed),
	Item: ReasonCard,
});

const partsOf = ({ imported, errors, skipped, preview }) =>
	[
		{ name: 'errors', tone: 'danger', ...reasons(errors) },
		{ name: 'imported', tone: 'success', count: imported, items: preview.rows, Item: NewRowCard },
		{ name: 'skipped', tone: 'neutral', ...reasons(skipped) },
		{ name: 'columns', items: preview.sheets, Item: ColumnsCard },
	].filter(({ items }) => items.length > 0);

function Confirmation({ confirming: { error, isPending, mutate } }) {
	const { t } = useTranslation();
	const format = useFormat();
	return (
		<>
			{error && <Banner tone="danger" message={format.error(error)} />}
			<Button
				label={t('importer.confirm')}
				busy={isPending}
				disabled={isPending}
				onPress={() => mutate()}
			/>
		</>
	);
}

/** The preview of a file and, once it is confirmed, the result. */
export function ImportReport({ upload: { file, report, commit }, confirming, restart }) {
	const { t } = useTranslation();
	const format = useFormat();
	const parts = useMemo(() => partsOf(report), [report]);
	const [chosen, setChosen] = useState(null);
	const { name, tone, count, items, Item } = parts.find((part) => part.name === chosen) ?? parts[0];
	const canConfirm = !commit && report.imported > 0;

	const options = parts.map((part) => ({
		value: part.name,
		label: t(`importer.parts.${part.name}`, { figure: format.number(part.count) }),
	}));
	const header = (
		<>
			<ImportSummary report={report} isDone={commit} />
			<Chips fill label={t('importer.show')} options={options} value={name} onChange={setChosen} />
			{name === 'imported' && count > items.length && (
				<Text variant="caption">{t('importer.firstRows', { count: items.length })}</Text>
			)}
		</>
	);
	return (
		<Screen
			title={t('importer.title')}
			subtitle={file.name}
			scroll={false}
			action={
				canConfirm && {
					label: t('importer.anotherFile'),
					disabled: confirming.isPending,
					onPress: restart,
				}
			}
			footer={
				canConfirm ? (
					<Confirmation confirming={confirming} />
				) : (
					<Button label={t('importer.chooseAnother')} onPress={restart} />
				)
			}
		>
			<List
				key={commit}
				items={items}
				keyOf={(_item, index) => `${name} ${index}`}
				renderItem={(item) => <Item item={item} tone={tone} />}
				header={header}
			/>
		</Screen>
	);
}
