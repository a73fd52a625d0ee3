import { Redirect, Stack } from 'expo-router';

import { ScreenFailure } from '@/components/session/ScreenFailure';
import { useSession } from '@/context/SessionProvider';

export default function AuthLayout() {
	const { workspace } = useSession();
	if (workspace) return <Redirect href="/" />;
	return (
		<Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenFailure} />
	);
}
