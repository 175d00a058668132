import type { ReactElement } from 'react'

import { ProfileHero } from '@/components/directory/ProfileHero'
import { Screen, ScrollBody } from '@/components/layout'
import { OfflineBanner } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useIsOffline } from '@/hooks/useIsOffline'

import { ActivityRows } from './ActivityRows'
import { MemberShortcuts } from './MemberShortcuts'
import { SettingsRows } from './SettingsRows'
import { SignOutButton } from './SignOutButton'

export function MoreScreen(): ReactElement {
	const user = useCurrentUser()
	const isOffline = useIsOffline()

	return (
		<Screen hasHero>
			{isOffline && <OfflineBanner />}
			<ScrollBody className='pt-6'>
				{user.role === 'staff' ? (
					<ProfileHero
						member={{ ...user, affiliation: user.recruiterHospitalName ?? '' }}
					/>
				) : (
					<MemberSections />
				)}
				<SettingsRows />
				<SignOutButton />
			</ScrollBody>
		</Screen>
	)
}

function MemberSections(): ReactElement {
	const user = useCurrentUser()
	const profile = useProfileQuery(user.id).data

	return (
		<>
			<ProfileHero member={{ ...profile, ...user }} />
			<MemberShortcuts />
			<ActivityRows />
		</>
	)
}
