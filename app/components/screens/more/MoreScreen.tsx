import LogOut from 'lucide-react-native/icons/log-out'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ProfileHero } from '@/components/directory/ProfileHero'
import { Screen, ScrollBody } from '@/components/layout'
import { Button, ListRow, RowGroup } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useSession } from '@/hooks/useSession'

export function MoreScreen(): ReactElement {
	const { t } = useTranslation('account')
	const { signOut } = useSession()
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const profile = useProfileQuery(user.id).data

	return (
		<Screen hasHero>
			<ScrollBody>
				<ProfileHero member={profile ?? user} />
				{user.isModerator && (
					<RowGroup>
						<ListRow
							icon={ShieldCheck}
							tone='primary'
							title={t('moderatorTools')}
							onPress={() => navigation.navigate('Moderation')}
						/>
					</RowGroup>
				)}
				<Button variant='danger' icon={LogOut} label={t('signOut')} onPress={signOut} />
			</ScrollBody>
		</Screen>
	)
}
