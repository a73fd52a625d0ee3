import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { DropdownField } from '@/components/forms';
import { useStoreQuery } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { asOptions, readChoices } from '@/lib/referenceChoices';
import { REGISTER_NAMES } from '@/schemas/entities';

/** Picks one of the form's village's registers, of the given `entities`. */
export function ReferenceField({ name, entities, emptyText, ...props }) {
	const words = useWords();
	const [villageId, chosen] = useWatch({ name: ['villageId', name] });
	const { data } = useStoreQuery(
		['choices', entities, villageId, chosen],
		REGISTER_NAMES,
		(store) => readChoices(store, entities, { villageId, chosen }),
		{ placeholderData: keepPreviousData },
	);
	const options = useMemo(() => asOptions(data ?? [], words), [data, words]);
	return (
		<DropdownField
			name={name}
			label={words.t(`records.field.${name}`)}
			hint={Boolean(villageId) && data?.length === 0 && emptyText}
			options={options}
			{...props}
		/>
	);
}
