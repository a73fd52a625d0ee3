import { zodResolver } from '@hookform/resolvers/zod';

import { useFormCore } from '@/hooks/useFormCore';
import { useServerMutation } from '@/hooks/useServer';

/**
 * A form that is sent straight to the server: `save()` checks it with `schema`, calls
 * `send(client, values)` and then `onSaved(reply, values)`. A refusal shows on the field it names.
 */
export function useServerForm({ schema, defaults, send, onSaved }) {
	const form = useFormCore({ resolver: zodResolver(schema), defaultValues: defaults });
	// What was typed may be a password, so the cache lets go of it with the form.
	const { mutateAsync } = useServerMutation(send, { gcTime: 0 });
	const save = () =>
		form.submit(async (values) => {
			const reply = await mutateAsync(values);
			await onSaved?.(reply, values);
		});
	return { ...form, save };
}
