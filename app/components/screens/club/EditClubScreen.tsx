import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { Club } from '@core/community/club'

import { invalidateClubs } from '@/hooks/community/community-cache'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'

import { ClubForm } from './ClubForm'

export function EditClubScreen({ route }: ScreenProps<{ club: Club }>): ReactElement {
	const { club } = route.params
	const { callApi } = useSession()
	const navigation = useAppNavigation()
	const queryClient = useQueryClient()

	return (
		<ClubForm
			club={club}
			onSubmit={async values => {
				await callApi('updateClub', { ...values, clubId: club.id })
				await invalidateClubs(queryClient)
			}}
			onSaved={() => navigation.goBack()}
		/>
	)
}
