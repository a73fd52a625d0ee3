import reports from '../../locales/en/reports.js';
import { toCsv } from '../export/csv.js';
import { labelVillages, monthLabel } from './reportColumns.js';

const NAMING = { Code: (row) => row.code, Indicator: (row) => row.name, Unit: (row) => row.unit };

function sheet(rows, ownColumns) {
	const columns = [...Object.entries(NAMING), ...ownColumns];
	return toCsv([
		columns.map(([heading]) => heading),
		...rows.map((row) => columns.map(([, cellOf]) => cellOf(row))),
	]);
}

const table = ({ report }) =>
	sheet(
		report.rows,
		report.columns.map(({ label }, index) => [label, (row) => row.values[index]]),
	);

// Each row says what it covers, so it still does when it is pasted into another sheet.
function summary({ report, view }) {
	const villages = labelVillages(view.villages).map(({ label }) => label);
	return sheet(
		report.rows,
		Object.entries({
			'Whole period': (row) => row.total,
			'Project target': (row) => row.target,
			'Progress (%)': (row) => row.progress,
			From: () => monthLabel(view.months[0]),
			To: () => monthLabel(view.months.at(-1)),
			Villages: () => (view.wholeProject ? 'All' : villages.join('; ')),
			...(report.groupBy === 'month' && {
				'Months with no approved activity': () => report.monthsLeftOut.map(monthLabel).join('; '),
			}),
			Project: () => view.project.name,
			'Made on': () => view.today,
		}),
	);
}

const definitions = ({ view }) =>
	sheet(
		view.indicators,
		Object.entries({
			'Indicator in Hindi': (row) => row.nameHi,
			Level: (row) => reports.levels[row.level],
			Formula: (row) => row.formula,
			'Household question': (row) => row.question?.label.en,
		}),
	);

/** The CSV files of what `runReport` gave. Their figures are not rounded. */
export const reportFiles = (run) =>
	Object.entries({ table, summary, definitions }).map(([name, write]) => ({
		name: `${name}.csv`,
		content: write(run),
	}));
