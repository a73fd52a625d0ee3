export default {
	export_busy: 'Other exports are running. Try again in a few minutes.',
	import_busy: 'Other imports are running. Try again in a few minutes.',

	too_many_rows: 'A file can have at most 100,000 rows. Split it into smaller files.',
	unpacks_too_far:
		'This workbook unpacks to more than the limit of {{limit}} MB. Save only the list, as CSV.',
	file_too_heavy: 'This file takes too much time or memory to read. Split it into smaller files.',
	file_unreadable: 'This file is damaged or is not a spreadsheet. Use CSV, .xlsx or .xls.',
	file_locked: 'This workbook has a password. Save a copy without one.',
	file_empty: 'This file has no rows to import.',
	stray_quote: 'Row {{row}} has a quotation mark that is not closed. Remove it.',
	column_missing:
		'The column "{{english}}" ({{hindi}}) is missing. Add it, or use the blank template.',
	column_twice: 'The columns "{{first}}" and "{{second}}" mean the same. Rename or remove one.',
	column_split: 'The column "{{heading}}" is split into parts. Give it as one column.',
	land_unit: 'Land must be in acres, but its column says "{{heading}}". Convert it to acres.',

	extra_cells: 'This row has more cells than the header. Look for a comma inside a value.',
	cell_error: 'This cell holds a spreadsheet error. Type its value.',
	letters_lost: 'Letters were lost when the file was saved. Save the original as .xlsx.',
	ditto: 'Write the value itself in place of "same as above".',
	unknown_word: 'This word is not known. Write one of: {{known}}.',
	comma_unclear: 'This comma could mark decimals or thousands. Use a point, such as 1.25.',
	year_unclear: 'Write the birth year with four digits, such as 1985.',
	age_format: 'Write the age in whole years, such as 35.',
	phone_rounded:
		'The spreadsheet rounded this phone number. Format the column as text and type it again.',
	date_unclear: 'Write the date as 25/04/2025 or 2025-04-25.',
	date_order: 'Some dates in this column have the month first. Write them all as 2025-04-25.',
	household_blank: 'The village and head name are needed on every row of a household.',
	member_unnamed: 'This person is not the head, so a member name is needed.',
	village_not_listed: 'The project has no such village. Check the spelling, or add it first.',
	village_elsewhere: 'The project has a village of this name, but in another block or district.',
	village_unclear: 'Several villages have this name. Add Block and District columns.',
	village_is_retired: 'This village is retired. Restore it under Villages.',
	household_differs: 'This differs from row {{row}}, which is the same household.',
	head_differs:
		'Row {{row}} has this head with another sex or birth year. If they are two households, add a phone or a fuller name.',

	row_repeated: 'Duplicate of row {{row}}.',
	village_known: 'Duplicate: the project already has this village.',
	person_known: 'Duplicate: this household already exists with this person.',
	person_known_otherwise:
		'Duplicate: this household already has this person, with another sex or birth year. Correct that in the app.',
	household_is_retired: 'Duplicate of a retired household. Restore it to use it again.',
};
