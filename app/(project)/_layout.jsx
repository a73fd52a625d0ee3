import { Redirect, Stack } from 'expo-router';

import { PhotoKeeper } from '@/components/stories/PhotoKeeper';
import { ScreenFailure } from '@/components/session/ScreenFailure';
import { useSession } from '@/context/SessionProvider';
import { WorkspaceProvider } from '@/context/WorkspaceProvider';

export const unstable_settings = { anchor: '(tabs)' };

const SHEET = { presentation: 'modal', animation: 'slide_from_bottom' };

const optionsOf = ({ route }) => ({
	headerShown: false,
	...(/(^|\/)edit\//.test(route.name) && SHEET),
});

export default function ProjectLayout() {
	const { workspace } = useSession();
	if (!workspace) return <Redirect href="/sign-in" />;
	return (
		<WorkspaceProvider key={workspace.store.setup().user.id} workspace={workspace}>
			<Stack screenOptions={optionsOf} unstable_screenErrorBoundary={ScreenFailure} />
			<PhotoKeeper />
		</WorkspaceProvider>
	);
}
