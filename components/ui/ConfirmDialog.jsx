import * as Dialog from '@rn-primitives/alert-dialog';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';

/** The dialog behind `useConfirm`. Cancel and Android's back button answer false. */
export function ConfirmDialog({
	title,
	message,
	label,
	destructive,
	choices,
	cancelLabel,
	onAnswer,
}) {
	const { t } = useTranslation();
	const { variables } = useTheme();
	const { width, height } = useWindowDimensions();
	const answers = choices ?? [
		{ label, value: true, variant: destructive ? 'destructive' : 'primary' },
	];
	return (
		<Dialog.Root open onOpenChange={() => onAnswer(false)}>
			<Dialog.Portal>
				<Dialog.Overlay style={StyleSheet.absoluteFill}>
					<View style={variables} className="flex-1 items-center justify-center bg-scrim">
						<Dialog.Content>
							<View
								style={{ width: Math.min(width - 40, 400), maxHeight: height - 96 }}
								className="gap-2 rounded-card bg-card p-5 pb-3"
							>
								<ScrollView contentContainerClassName="gap-2 pb-3">
									<Dialog.Title>
										<Text variant="heading">{title}</Text>
									</Dialog.Title>
									<Dialog.Description>
										<Text>{message}</Text>
									</Dialog.Description>
								</ScrollView>
								{answers.map(({ value, ...button }, index) => (
									<Button key={index} {...button} onPress={() => onAnswer(value)} />
								))}
								<Dialog.Cancel asChild>
									<Button variant="plain" label={cancelLabel ?? t('common.cancel')} />
								</Dialog.Cancel>
							</View>
						</Dialog.Content>
					</View>
				</Dialog.Overlay>
			</Dialog.Portal>
		</Dialog.Root>
	);
}
