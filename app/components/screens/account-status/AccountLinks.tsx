import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { hasModeratorRights } from '@core/account/access'

import { TextButton } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useSession } from '@/hooks/useSession'

/** The account's actions, for the stages that do not reach the More tab. */
export function AccountLinks(): ReactElement {
	const { t } = useTranslation('account')
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const { signOut } = useSession()

	return (
		<View className='flex-row flex-wrap justify-center gap-x-6'>
			{hasModeratorRights(user) && (
				<TextButton
					label={t('moderatorTools')}
					onPress={() => navigation.navigate('Moderation')}
				/>
			)}
			<TextButton label={t('signOut')} tone='muted' onPress={signOut} />
			<TextButton
				label={t('deleteAccount')}
				tone='muted'
				onPress={() => navigation.navigate('DeleteAccount')}
			/>
		</View>
	)
}
