import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

const DialogContext = createContext(null);

/** Shows the questions asked through `useConfirm`, one at a time. */
export function DialogProvider({ children }) {
	const [asked, setAsked] = useState(null);

	const confirm = useCallback((question) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setAsked({ question, resolve }));
	}, []);

	function answer(value) {
		asked.resolve(value);
		setAsked(null);
	}

	return (
		<DialogContext value={confirm}>
			{children}
			{asked && <ConfirmDialog {...asked.question} onAnswer={answer} />}
		</DialogContext>
	);
}

/**
 * `await confirm({ title, message, label, destructive?, cancelLabel? })` gives true or false.
 * With `choices: [{ label, value, variant? }]` in place of `label`, it gives the chosen value.
 */
export const useConfirm = () => useContext(DialogContext);
