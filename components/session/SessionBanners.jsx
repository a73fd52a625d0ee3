import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Form, FormProblem } from '@/components/forms/Form';
import { EmailField, PasswordField } from '@/components/forms/TextFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/context/SessionProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useServerForm } from '@/hooks/useServerForm';
import { useSyncStatus } from '@/hooks/useSync';
import { signInSchema } from '@/schemas/account';

const useClockWrong = () => useSyncStatus(({ clockWrong }) => clockWrong);

function PasswordForm() {
	const { t } = useTranslation();
	const { email, signInAgain } = useSession();
	const form = useServerForm({
		schema: signInSchema,
		defaults: { email, password: '' },
		send: (_client, values) => signInAgain(values),
	});
	return (
		<Form form={form}>
			<EmailField name="email" label={t('auth.email')} />
			<PasswordField
				name="password"
				label={t('auth.password')}
				autoFocus
				enterKeyHint="go"
				onSubmitEditing={form.save}
			/>
			<FormProblem form={form} />
			<Button label={t('auth.signIn')} busy={form.saving} onPress={form.save} />
		</Form>
	);
}

function ExpiredBanner() {
	const { t } = useTranslation();
	const [open, setOpen] = useState(false);
	const action = open
		? { label: t('auth.expired.later'), variant: 'plain' }
		: { label: t('auth.expired.action') };
	return (
		<Banner
			tone="warning"
			icon="key-outline"
			message={t('auth.expired.message')}
			action={{ ...action, onPress: () => setOpen(!open) }}
		>
			{open && <PasswordForm />}
		</Banner>
	);
}

/** Says so when the phone's date cannot be right. */
export function WrongDateBanner() {
	const { t } = useTranslation();
	if (!useClockWrong()) return null;
	return <Banner tone="warning" icon="calendar-alert" message={t('auth.wrongDate')} />;
}

function Warnings() {
	const { expired } = useSession();
	const clockWrong = useClockWrong();
	const isFocused = useIsFocused();
	if (!isFocused || !(expired || clockWrong)) return null;
	return (
		<View className="gap-2 px-4 pb-2">
			{expired && <ExpiredBanner />}
			<WrongDateBanner />
		</View>
	);
}

/** A lapsed sign-in and a wrong date, shown on the screen in view. Neither blocks capture. */
export function SessionBanners() {
	return useWorkspace() ? <Warnings /> : null;
}
