import { useRouter } from 'expo-router';

import { Row } from '@/components/ui/Row';

/** A `Row` that opens a route. */
export function LinkRow({ href, ...row }) {
	const router = useRouter();
	return <Row {...row} onPress={() => router.navigate(href)} />;
}
