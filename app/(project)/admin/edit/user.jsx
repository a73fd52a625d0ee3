import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AssignedVillages } from '@/components/admin/AssignedVillages';
import { RowSheet } from '@/components/admin/LoadedSheet';
import { ChoiceField, EmailField, FormSheet, PasswordField, TextField } from '@/components/forms';
import { Banner, Text } from '@/components/ui';
import { useAdminRows, useInvitationReport } from '@/hooks/useAdmin';
import { useAdminForm } from '@/hooks/useAdminForm';
import { useSetup } from '@/hooks/useSetup';
import { ROLES } from '@/schemas/account';
import { userSchema } from '@/schemas/user';

const BLANK = { name: '', email: '', role: 'field', villageIds: [] };

function AccountFields({ user }) {
	const { t } = useTranslation();
	const isSelf = user.id === useSetup().user.id;
	if (user.shared && !isSelf)
		return <Banner title={user.email} message={t('errors.shared_account')} />;
	return (
		<>
			<EmailField name="email" label={t('auth.email')} />
			{!isSelf && (
				<PasswordField
					name="password"
					label={t(user.id ? 'account.newPassword' : 'auth.password')}
					hint={t(user.id ? 'admin.users.newPasswordHint' : 'admin.users.passwordHint')}
					optional
				/>
			)}
		</>
	);
}

function UserSheet({ title, row: user = BLANK, choices: villages }) {
	const { t } = useTranslation();
	const report = useInvitationReport();
	const form = useAdminForm({
		collection: 'users',
		id: user.id,
		schema: userSchema,
		defaults: { ...user, password: '' },
		onSaved: (saved) => saved.invitation && report(saved),
	});
	const role = useWatch({ control: form.control, name: 'role' });
	return (
		<FormSheet title={title} form={form}>
			<TextField name="name" label={t('records.field.name')} autoCapitalize="words" />
			<AccountFields user={user} />
			<ChoiceField
				name="role"
				label={t('admin.users.role')}
				options={ROLES.map((value) => ({ value, label: t(`records.choices.role.${value}`) }))}
				below={<Text variant="caption">{t(`admin.users.roles.${role}`)}</Text>}
			/>
			{role !== 'admin' && <AssignedVillages villages={villages} assignedIds={user.villageIds} />}
		</FormSheet>
	);
}

export default function UserForm() {
	return <RowSheet collection="users" choicesQuery={useAdminRows('villages')} sheet={UserSheet} />;
}
