import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Club } from '@core/community/club'

import { ReportSheet, type ReportSubject } from '@/components/moderation/ReportSheet'
import { ActionSheet, IconButton } from '@/components/ui'
import { useClubMembership } from '@/hooks/community/useClubMembership'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function ClubMenu({ club }: { club: Club }): ReactElement {
	const { t } = useTranslation(['community', 'common', 'moderation'])
	const { leaveClub } = useClubMembership()
	const navigation = useAppNavigation()
	const [isOpen, setIsOpen] = useState(false)
	const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null)

	return (
		<>
			<IconButton
				icon={Ellipsis}
				accessibilityLabel={t('common:moreOptions')}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={club.name}
				actions={[
					club.isOwner
						? {
								label: t('club.edit'),
								icon: Pencil,
								onPress: () => navigation.navigate('EditClub', { club })
							}
						: {
								label: t('moderation:report'),
								icon: Flag,
								tone: 'danger',
								onPress: () =>
									setReportSubject({
										target: { type: 'club', id: club.id, parentId: null }
									})
							},
					club.isMember && {
						label: t('club.leave'),
						icon: LogOut,
						tone: 'danger',
						onPress: () => leaveClub(club)
					}
				]}
			/>
			<ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
		</>
	)
}
