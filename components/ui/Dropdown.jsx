import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/SearchBox';
import { TitleBar } from '@/components/ui/TitleBar';
import { useTheme } from '@/context/ThemeProvider';
import { useSearch } from '@/hooks/useSearch';

const SEARCH_FROM = 8;

const Arrow = () => <Icon name="chevron-down" />;

function Option({ item, isSelected, onPress }) {
	const { variables } = useTheme();
	return (
		<View style={variables} className="border-b border-line bg-card px-1">
			<Checkbox
				role="radio"
				label={item.label}
				detail={item.detail}
				checked={isSelected}
				onChange={() => onPress(item)}
			/>
		</View>
	);
}

// Stands in for the library's own bar, whose close button has no role or label.
function ListHeader({ label, onClose, children }) {
	const { t } = useTranslation();
	const { variables } = useTheme();
	return (
		<View style={variables} className="bg-background">
			<TitleBar
				title={label}
				leave={{ icon: 'close', label: t('common.close'), onPress: onClose }}
			/>
			{children && <View className="px-4 pb-3">{children}</View>}
		</View>
	);
}

function usePickerStyles(invalid) {
	const { colors, fonts } = useTheme();
	const { bottom } = useSafeAreaInsets();
	return {
		style: {
			minHeight: 52,
			paddingHorizontal: 13,
			borderRadius: 10,
			borderColor: invalid ? colors.danger : colors.outline,
			backgroundColor: colors.card,
		},
		textStyle: {
			fontFamily: fonts.regular,
			fontSize: 16,
			lineHeight: 24,
			color: colors.foreground,
		},
		placeholderStyle: { color: colors.muted },
		searchContainerStyle: { display: 'none' },
		modalContentContainerStyle: {
			flex: 1,
			paddingBottom: bottom,
			backgroundColor: colors.background,
		},
	};
}

/** One choice among many `{ value, label, detail? }` options, from a full-screen searchable list. */
export function Dropdown({ label, options, value, onChange, placeholder, invalid, disabled }) {
	const { t } = useTranslation();
	const [open, setOpen] = useState(false);
	const [search, setSearch] = useState('');
	const matches = useSearch(options, search);
	const chosen = options.find((option) => option.value === value);
	const prompt = placeholder ?? t('common.choose');
	const header = (
		<ListHeader label={label} onClose={() => setOpen(false)}>
			{options.length >= SEARCH_FROM && <SearchBox value={search} onChange={setSearch} />}
		</ListHeader>
	);

	function prepareList() {
		// A field that kept the focus would bring the keyboard back when the list closes.
		Keyboard.dismiss();
		setSearch('');
	}

	return (
		<DropDownPicker
			{...usePickerStyles(invalid)}
			listMode="MODAL"
			dropDownDirection="BOTTOM"
			zIndex={0}
			disableBorderRadius={false}
			open={open}
			setOpen={setOpen}
			onPress={prepareList}
			items={options}
			value={chosen ? value : null}
			onSelectItem={(option) => onChange(option.value)}
			disabled={disabled}
			showArrowIcon={!disabled}
			placeholder={prompt}
			translation={{ NOTHING_TO_SHOW: t('common.noMatches') }}
			// These go to a TouchableOpacity, which does not forward `role`.
			props={{
				accessibilityRole: 'button',
				accessibilityLabel: `${label}: ${chosen?.label ?? prompt}`,
			}}
			labelProps={{ numberOfLines: 2 }}
			modalProps={{
				'aria-label': label,
				statusBarTranslucent: true,
				navigationBarTranslucent: true,
			}}
			flatListProps={{
				data: matches,
				ListHeaderComponent: header,
				stickyHeaderIndices: [0],
				removeClippedSubviews: false,
				keyboardShouldPersistTaps: 'handled',
				keyboardDismissMode: 'on-drag',
			}}
			renderListItem={Option}
			ArrowDownIconComponent={Arrow}
			ArrowUpIconComponent={Arrow}
		/>
	);
}
