import { useTranslation } from 'react-i18next';

import { changePassword } from '@/api/account';
import { FormSheet, PasswordField } from '@/components/forms';
import { Text, toast } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useServerForm } from '@/hooks/useServerForm';
import { changePasswordSchema } from '@/schemas/passwords';

export default function ChangePasswordScreen() {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const form = useServerForm({
		schema: changePasswordSchema,
		defaults: { currentPassword: '', password: '' },
		send: changePassword,
		onSaved() {
			toast(t('account.passwordSaved'));
			goBack();
		},
	});
	return (
		<FormSheet title={t('more.password')} form={form}>
			<PasswordField
				name="currentPassword"
				label={t('account.currentPassword')}
				autoComplete="current-password"
			/>
			<PasswordField
				name="password"
				label={t('account.newPassword')}
				hint={t('account.passwordHint')}
				autoComplete="new-password"
			/>
			<Text variant="muted">{t('account.otherPhones')}</Text>
		</FormSheet>
	);
}
