import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { requestCode, setPassword } from '@/api/account';
import { EmailField, FormSheet, NumberField, PasswordField } from '@/components/forms';
import { Banner, Button, toast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { useServerMutation } from '@/hooks/useServer';
import { useServerForm } from '@/hooks/useServerForm';
import { setPasswordSchema } from '@/schemas/passwords';

function CodeRequest({ form }) {
	const { t } = useTranslation();
	const format = useFormat();
	const request = useServerMutation(requestCode);

	async function sendRequest() {
		if (await form.trigger('email')) request.mutate({ email: form.getValues('email') });
	}
	return (
		<>
			<Button
				variant="secondary"
				icon="email-outline"
				label={t('account.askForCode')}
				busy={request.isPending}
				onPress={sendRequest}
			/>
			{request.isSuccess && <Banner tone="success" message={t('account.codeSent')} />}
			{request.isError && <Banner tone="danger" message={format.error(request.error)} />}
		</>
	);
}

export default function SetPasswordScreen() {
	const { t } = useTranslation();
	const { email = '' } = useLocalSearchParams();
	const { signIn } = useSession();
	const goBack = useGoBack();
	const form = useServerForm({
		schema: setPasswordSchema,
		defaults: { email, code: '', password: '' },
		send: setPassword,
		async onSaved(_reply, values) {
			toast(t('account.passwordSaved'));
			// The code is spent, so if the signal drops now she goes on from the sign-in screen.
			await signIn(values).catch(goBack);
		},
	});
	return (
		<FormSheet title={t('account.setPassword')} form={form} saveLabel={t('account.setAndSignIn')}>
			<EmailField name="email" label={t('auth.email')} autoComplete="email" />
			<CodeRequest form={form} />
			<NumberField name="code" label={t('account.code')} hint={t('account.codeHint')} />
			<PasswordField
				name="password"
				label={t('account.newPassword')}
				hint={t('account.passwordHint')}
				autoComplete="new-password"
			/>
		</FormSheet>
	);
}
