import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { useFormat } from '@/hooks/useFormat';
import { pointOf, takesLocation } from '@/lib/recordLife';

/** An edit keeps the record's first point, unless this is ticked. */
export function LocationField({ form }) {
	const { t } = useTranslation();
	const format = useFormat();
	if (form.isNew || !takesLocation(form.entity)) return null;
	const point = pointOf(form.opened);
	return (
		<Group>
			<Checkbox
				label={t('forms.captureAgain')}
				detail={point ? format.point(point) : t('common.location.missing')}
				checked={form.relocate}
				onChange={form.setRelocate}
			/>
		</Group>
	);
}
