import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormProblem, ScrollingForm } from '@/components/forms/Form';
import { SessionBanners } from '@/components/session/SessionBanners';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { KeyboardFrame } from '@/components/ui/KeyboardFrame';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { TitleBar } from '@/components/ui/TitleBar';
import { useGoBack } from '@/hooks/useGoBack';

/** The frame of a slide-up sheet: a title, a close button, and content that clears the keyboard. */
export function Sheet({ title, subtitle, actions = [], children }) {
	const { t } = useTranslation();
	const { bottom } = useSafeAreaInsets();
	const close = { icon: 'close', label: t('common.close'), onPress: useGoBack() };
	return (
		<KeyboardFrame bottomInset={bottom}>
			<TitleBar title={title} subtitle={subtitle} leave={close}>
				{actions.length > 0 && <OverflowMenu actions={actions} />}
			</TitleBar>
			{children}
		</KeyboardFrame>
	);
}

/** Save, which is never disabled, and beside it a `next` action (`{ label, onPress }`) that leads. */
export function SaveBar({ form, saveLabel, next, children }) {
	const { t } = useTranslation();
	return (
		<ActionBar>
			{children}
			<FormProblem form={form} />
			<View className="flex-row flex-wrap gap-2">
				<Button
					label={saveLabel ?? t('forms.save')}
					variant={next ? 'secondary' : 'primary'}
					busy={form.saving && !next}
					onPress={form.save}
					className="grow"
				/>
				{next && <Button className="grow-[2]" {...next} />}
			</View>
		</ActionBar>
	);
}

/** A sheet for a form from `useServerForm`. Its children are the fields. */
export function FormSheet({ form, saveLabel, next, children, ...sheet }) {
	return (
		<Sheet {...sheet}>
			<SessionBanners />
			<ScrollingForm form={form}>{children}</ScrollingForm>
			<SaveBar form={form} saveLabel={saveLabel} next={next} />
		</Sheet>
	);
}
