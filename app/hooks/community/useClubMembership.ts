import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Club } from '@core/community/club'

import { useConfirm } from '../useConfirm'
import { useSession } from '../useSession'
import { invalidateClubs } from './community-cache'

interface ClubMembershipControls {
	joinClub(club: Club): Promise<void>
	/** Asks for confirmation first. */
	leaveClub(club: Club): Promise<void>
}

function getLeaverRole({ isOwner, memberCount }: Club): 'lastMember' | 'owner' | 'member' {
	if (memberCount === 1) return 'lastMember'
	return isOwner ? 'owner' : 'member'
}

export function useClubMembership(): ClubMembershipControls {
	const { t } = useTranslation('community')
	const { callApi } = useSession()
	const queryClient = useQueryClient()
	const confirm = useConfirm()

	return {
		async joinClub(club) {
			await callApi('joinClub', { clubId: club.id })
			await invalidateClubs(queryClient)
		},
		async leaveClub(club) {
			const isConfirmed = await confirm({
				title: t('club.leaveTitle', { name: club.name }),
				message: t(`club.leaveMessages.${getLeaverRole(club)}`),
				confirmLabel: t('club.leave'),
				isDestructive: true
			})
			if (!isConfirmed) return
			await callApi('leaveClub', { clubId: club.id })
			await invalidateClubs(queryClient)
		}
	}
}
