import { useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import { createId } from '@core/id'

import { invalidateClubs } from '@/hooks/community/community-cache'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'

import { ClubForm } from './ClubForm'

export function NewClubScreen(): ReactElement {
	const { callApi } = useSession()
	const navigation = useAppNavigation()
	const queryClient = useQueryClient()
	const [clubId] = useState(createId)

	return (
		<ClubForm
			club={null}
			onSubmit={values => callApi('createClub', { ...values, clubId })}
			onSaved={() => {
				void invalidateClubs(queryClient)
				navigation.replace('ClubDetail', { clubId })
			}}
		/>
	)
}
