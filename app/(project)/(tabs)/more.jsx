import { useTranslation } from 'react-i18next';

import { LanguageSwitch, ThemeSwitch } from '@/components/session/PreferenceSwitches';
import { Group, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { LIMITS } from '@/constants/limits';
import { useSession } from '@/context/SessionProvider';
import { useDrafts } from '@/hooks/useRecords';
import { useSetup } from '@/hooks/useSetup';
import { useSignOut } from '@/hooks/useSignOut';
import { useUnsentCount } from '@/hooks/useSync';
import { joinParts } from '@/lib/format';
import { isReviewer } from '@/schemas/account';

function SignedIn() {
	const { t } = useTranslation();
	const { email } = useSession();
	const { user, project } = useSetup();
	return (
		<Group>
			<Row
				icon="account-outline"
				title={user.name}
				subtitle={joinParts(t(`records.choices.role.${user.role}`), project.name)}
			>
				<Text variant="caption">{email}</Text>
			</Row>
		</Group>
	);
}

function RecordLinks() {
	const { t } = useTranslation();
	const { user } = useSetup();
	const drafts = useDrafts().data?.length;
	const unsent = useUnsentCount();
	return (
		<Group>
			<LinkRow
				href="/drafts"
				icon="file-edit-outline"
				title={t('more.drafts.title')}
				value={drafts || null}
			/>
			<LinkRow
				href="/sync"
				icon="sync"
				title={t('more.sync')}
				value={unsent > 0 ? t('more.waiting', { count: unsent }) : null}
			/>
			{isReviewer(user) && (
				<LinkRow href="/retired" icon="archive-outline" title={t('more.retired')} />
			)}
		</Group>
	);
}

function AccountLinks() {
	const { t } = useTranslation();
	const { user, allVillages } = useSetup();
	const signOut = useSignOut();
	return (
		<Group>
			{allVillages.length > LIMITS.villagesOnPhone && (
				<LinkRow
					href="/account/villages"
					icon="map-marker-multiple-outline"
					title={t('more.villages')}
				/>
			)}
			{user.role === 'admin' && (
				<LinkRow href="/account/projects" icon="swap-horizontal" title={t('more.projects')} />
			)}
			<LinkRow href="/account/password" icon="key-outline" title={t('more.password')} />
			<Row icon="logout" tone="danger" title={t('more.signOut.action')} onPress={signOut} />
		</Group>
	);
}

export default function MoreScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.tabs.more')}>
			<SignedIn />
			<RecordLinks />
			<SectionHeading title={t('more.language')} />
			<LanguageSwitch />
			<SectionHeading title={t('more.theme')} />
			<ThemeSwitch />
			<SectionHeading title={t('more.account')} />
			<AccountLinks />
		</Screen>
	);
}
