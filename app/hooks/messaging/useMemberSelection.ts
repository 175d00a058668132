import { useState } from 'react'

import type { Profile } from '@core/directory/profile'

import { useToast } from '../useToast'
import { useRecentProfiles } from './useRecentProfiles'

export interface MemberSelection {
	selectedIds: string[]
	/** The props of a `MemberSearchList` that edits the selection. */
	listProps: {
		selectedProfiles: Profile[]
		recentProfiles: Profile[]
		onPressMember(profile: Profile): void
	}
}

/** Choosing more than `maxCount` members shows `limitMessage` and changes nothing. */
export function useMemberSelection(maxCount: number, limitMessage: string): MemberSelection {
	const { showError } = useToast()
	const recentProfiles = useRecentProfiles()
	const [selectedProfiles, setSelectedProfiles] = useState<Profile[]>([])
	const selectedIds = selectedProfiles.map(({ id }) => id)

	function toggleMember(profile: Profile): void {
		if (selectedIds.includes(profile.id))
			setSelectedProfiles(selectedProfiles.filter(({ id }) => id !== profile.id))
		else if (selectedIds.length < maxCount) setSelectedProfiles([...selectedProfiles, profile])
		else showError(limitMessage)
	}

	return {
		selectedIds,
		listProps: { selectedProfiles, recentProfiles, onPressMember: toggleMember }
	}
}
