import { useTranslation } from 'react-i18next';

import { DraftNotice } from '@/components/forms/DraftNotice';
import { ScrollingForm } from '@/components/forms/Form';
import { SaveBar, Sheet } from '@/components/forms/FormSheet';
import { LocationField } from '@/components/forms/LocationField';
import { RecordFields } from '@/components/records/RecordFields';
import { RecordLinks } from '@/components/records/RecordLinks';
import { RecordNotices } from '@/components/records/RecordNotices';
import { WrongDateBanner } from '@/components/session/SessionBanners';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { useGoBack } from '@/hooks/useGoBack';

function Locked({ entity, record, shown }) {
	const { t } = useTranslation();
	const reason = record.status === 'retired' ? 'retired' : record.reviewState;
	return (
		<>
			<Banner
				tone={reason === 'approved' ? 'success' : 'info'}
				icon="lock-outline"
				title={t(`common.state.${reason}`)}
				message={t(`forms.locked.${reason}`)}
			/>
			<RecordFields entity={entity} record={record} only={shown} />
			<RecordLinks record={record} />
		</>
	);
}

function Editable({ form, children }) {
	return (
		<>
			{!form.isNew && <RecordNotices record={form.opened} />}
			<DraftNotice form={form} />
			{children}
			<LocationField form={form} />
		</>
	);
}

/**
 * A sheet for a form from `useRecordForm`. Its children are the fields, drawn once the record is
 * read. It adds the notices about drafts, returns and rejections, and shows a record that may
 * not be changed as plain values: all, or the fields named in `shown`. `header` is always there.
 */
export function RecordSheet({ form, saveLabel, next, header, shown, children, ...sheet }) {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const { entity, opening } = form;
	return (
		<Sheet title={t(`records.entity.${entity}`)} {...sheet}>
			<ScrollingForm key={opening.data?.values.id} form={form}>
				<WrongDateBanner />
				{header}
				<QueryState query={opening}>
					{({ readOnly, opened }) =>
						readOnly ? (
							<Locked entity={entity} record={opened} shown={shown} />
						) : (
							<Editable form={form}>{children}</Editable>
						)
					}
				</QueryState>
			</ScrollingForm>
			{form.ready && (
				<SaveBar form={form} saveLabel={saveLabel} next={next}>
					{!form.isKept && !form.problem && (
						<Banner tone="warning" message={t('forms.draft.notKept')} />
					)}
				</SaveBar>
			)}
			{opening.data?.readOnly && (
				<ActionBar>
					<Button variant="secondary" label={t('common.done')} onPress={goBack} />
				</ActionBar>
			)}
		</Sheet>
	);
}
