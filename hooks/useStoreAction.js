import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';

/** `await act(write, news?)` runs `write(store)`, shows the news or the failure, and tells which. */
export function useStoreAction() {
	const { store } = useWorkspace();
	const format = useFormat();
	return async (write, news) => {
		try {
			await write(store);
		} catch (error) {
			toast(format.error(error), 'danger');
			return false;
		}
		if (news) toast(news);
		return true;
	};
}
