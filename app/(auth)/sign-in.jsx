import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmailField, FormProblem, PasswordField, ScrollingForm } from '@/components/forms';
import { LanguageSwitch } from '@/components/session/PreferenceSwitches';
import { Button, Text } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useServerForm } from '@/hooks/useServerForm';
import { signInSchema } from '@/schemas/account';

const WORTH_A_RETRY = ['unreachable', 'timeout', 'bad_reply', 'server_error'];

function Brand() {
	const { t } = useTranslation();
	return (
		<View className="flex-row items-center gap-4 pb-2 pt-8">
			<Image
				alt=""
				source={require('@/assets/icon.png')}
				style={{ width: 72, height: 72, borderRadius: 16 }}
			/>
			<View className="flex-1">
				<Text role="heading" aria-level={1} variant="figure">
					{t('common.appName')}
				</Text>
				<Text variant="muted">{t('auth.tagline')}</Text>
			</View>
		</View>
	);
}

export default function SignInScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const { signIn } = useSession();
	const form = useServerForm({
		schema: signInSchema,
		defaults: { email: '', password: '' },
		send: (_client, values) => signIn(values),
	});
	const label = WORTH_A_RETRY.includes(form.problem?.code) ? t('common.retry') : t('auth.signIn');
	return (
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			<SafeAreaView style={{ flex: 1 }}>
				<ScrollingForm form={form}>
					<Brand />
					<LanguageSwitch />
					<EmailField name="email" label={t('auth.email')} autoComplete="email" />
					<PasswordField
						name="password"
						label={t('auth.password')}
						autoComplete="current-password"
						enterKeyHint="go"
						onSubmitEditing={form.save}
					/>
					<FormProblem form={form} />
					<View className="gap-1">
						<Button label={label} busy={form.saving} onPress={form.save} />
						<Button
							variant="plain"
							role="link"
							label={t('auth.setPassword')}
							onPress={() =>
								router.push({
									pathname: '/set-password',
									params: { email: form.getValues('email') },
								})
							}
						/>
					</View>
				</ScrollingForm>
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}
