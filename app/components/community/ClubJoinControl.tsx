import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Club } from '@core/community/club'
import { canJoinClub } from '@core/community/posting-policy'

import { Badge, Button } from '@/components/ui'
import { useClubMembership } from '@/hooks/community/useClubMembership'
import { useCurrentUser } from '@/hooks/useCurrentUser'

/** The Join button, or a badge that says why there is none. */
export function ClubJoinControl({ club }: { club: Club }): ReactElement {
	const { t } = useTranslation('community')
	const { joinClub } = useClubMembership()
	const user = useCurrentUser()

	if (club.isMember)
		return (
			<Badge
				tone='primary'
				icon={Check}
				label={club.isOwner ? t('club.owner') : t('club.joined')}
			/>
		)
	if (!canJoinClub(user, club)) return <Badge label={t('club.doctorsOnly')} />
	return (
		<Button
			size='sm'
			label={t('club.join')}
			accessibilityLabel={t('club.joinNamed', { name: club.name })}
			onPress={() => joinClub(club)}
		/>
	)
}
