import { useState } from 'react';
import { z } from 'zod';

import { sendImport } from '@/api/importer';
import { useDevice } from '@/context/DeviceProvider';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useServerMutation } from '@/hooks/useServer';
import { useServerForm } from '@/hooks/useServerForm';
import { useRules } from '@/hooks/useSetup';
import { dateSchema } from '@/schemas/fields';

const choicesSchema = z.object({ kind: z.string(), registeredOn: dateSchema });

/**
 * The steps of an import. Saving `form` picks a file and previews it, which gives `upload`:
 * `{ file, kind, commit, report }`. `confirming.mutate()` imports it, and `restart()` drops it.
 */
export function useImport() {
	const { files } = useDevice();
	const { sync } = useWorkspace();
	const { today } = useRules();
	const [upload, setUpload] = useState(null);

	async function send(client, request) {
		setUpload({ ...request, report: await sendImport(client, files, request) });
	}

	const form = useServerForm({
		schema: choicesSchema,
		defaults: { kind: 'households', registeredOn: today },
		async send(client, choices) {
			const file = await files.pick();
			if (file) await send(client, { ...choices, file, commit: false });
		},
	});
	const confirming = useServerMutation((client) => send(client, { ...upload, commit: true }), {
		onSuccess() {
			sync.run();
		},
	});

	function restart() {
		confirming.reset();
		setUpload(null);
	}

	return { form, upload, confirming, restart };
}
