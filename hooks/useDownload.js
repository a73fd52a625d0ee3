import { shareDownload } from '@/api/downloads';
import { toast } from '@/components/ui';
import { useDevice } from '@/context/DeviceProvider';
import { useSession } from '@/context/SessionProvider';
import { useFormat } from '@/hooks/useFormat';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';

/** A mutation that takes `{ path, params?, name }` to the share sheet, and says why if it fails. */
export function useDownload() {
	const { client } = useSession();
	const { files } = useDevice();
	const format = useFormat();
	return useGuardedMutation({
		mutationFn: (file) => shareDownload(client, files, file),
		onError: (error) => toast(format.error(error), 'danger'),
	});
}
