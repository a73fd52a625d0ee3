import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const ROWS_NAMED = 5;

/** What an import will do or has done, and what in the file deserves a second look. */
export function ImportSummary({ report: { total, imported, errors, preview }, isDone }) {
	const { t } = useTranslation();
	const format = useFormat();

	function counted(key, { count, rows = [] }) {
		const named = rows.slice(0, ROWS_NAMED).join(', ') + (count > ROWS_NAMED ? '…' : '');
		return count > 0 && t(`importer.${key}`, { count, figure: format.number(count), rows: named });
	}

	const figures = { imported: format.number(imported), total: format.number(total) };
	const news = [
		counted('newHouseholds', { count: preview.newHouseholds }),
		counted('addedToExisting', preview.addedToExisting),
		imported > 0 && !isDone
			? t('importer.notSavedYet')
			: errors.length > 0 && t('importer.fixAndRepeat'),
	].filter(Boolean);
	const doubts = [
		counted('withoutHead', preview.withoutHead),
		preview.otherSheets.length > 0 &&
			t('importer.otherSheets', { names: preview.otherSheets.join(', ') }),
	].filter(Boolean);

	return (
		<>
			<Banner
				tone={isDone ? 'success' : 'info'}
				title={t(isDone ? 'importer.didImport' : 'importer.willImport', figures)}
				message={news.join(' ')}
			/>
			{doubts.length > 0 && <Banner tone="warning" message={doubts.join(' ')} />}
		</>
	);
}
