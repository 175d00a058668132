import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader } from '@/components/layout'
import { FieldsSkeleton } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useSession } from '@/hooks/useSession'

import { ProfileForm } from './ProfileForm'

export function EditProfileScreen(): ReactElement {
	const { t } = useTranslation('settings')
	const query = useProfileQuery(useSession().userId)

	return (
		<Screen>
			<ScreenHeader title={t('profile.title')} />
			<QueryView query={query} skeleton={<FieldsSkeleton />}>
				{profile => <ProfileForm profile={profile} />}
			</QueryView>
		</Screen>
	)
}
