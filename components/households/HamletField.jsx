import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordField } from '@/components/forms';
import { Chips } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { hamletsOf } from '@/lib/households';

const MOST_OFFERED = 6;
const NONE = [];

const asOptions = (households) => hamletsOf(households).map((value) => ({ value, label: value }));

/** A hamlet: typed, or one tap for those that the village's households already name. */
export function HamletField() {
	const { t } = useTranslation();
	const { setValue } = useFormContext();
	const [villageId, hamlet] = useWatch({ name: ['villageId', 'hamlet'] });
	const { data: known = NONE } = useRecords(
		'household',
		{ villageId },
		{ select: asOptions, enabled: Boolean(villageId) },
	);
	const isKnown = known.some(({ value }) => value === hamlet);
	const offered = useSearch(known, isKnown ? '' : (hamlet ?? '')).slice(0, MOST_OFFERED);
	return (
		<RecordField
			name="hamlet"
			autoCapitalize="words"
			below={
				offered.length > 0 && (
					<Chips
						fill
						label={t('households.form.knownHamlets')}
						options={offered}
						value={hamlet}
						onChange={(value) => setValue('hamlet', value, { shouldValidate: true })}
					/>
				)
			}
		/>
	);
}
