import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FactRow } from '@/components/directory/FactRow'
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

/** What only a reviewed credential can change. */
export function VerifiedDetails({ affiliation }: { affiliation: string }): ReactElement {
	const { t } = useTranslation(['settings', 'credentials', 'directory'])
	const navigation = useAppNavigation()
	const getSubtitle = useMemberSubtitle()
	const user = useCurrentUser()

	return (
		<>
			<SectionHeader label={t('profile.verifiedDetails')} />
			<RowGroup>
				<FactRow label={t('credentials:form.name')} value={user.name} />
				<FactRow label={t('directory:fields.role')} value={getSubtitle(user)} />
			</RowGroup>
			{user.rejectReason !== null && (
				<Notice
					tone='danger'
					title={t('profile.credentialRejected')}
					message={user.rejectReason}
				/>
			)}
			{user.latestCredential?.decision === null ? (
				<Notice icon={Hourglass} tone='warning' message={t('profile.credentialPending')} />
			) : (
				<RowGroup>
					<ListRow
						icon={GraduationCap}
						tone='primary'
						title={t('profile.newCredential')}
						subtitle={t('profile.newCredentialDetail')}
						onPress={() => navigation.navigate('Registration', { affiliation })}
					/>
				</RowGroup>
			)}
		</>
	)
}
