import Constants from 'expo-constants'
import { openURL } from 'expo-linking'
import FileText from 'lucide-react-native/icons/file-text'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useLanguage } from '@core/hooks/useLanguage'
import { LEGAL_DOCUMENTS, LEGAL_DOCUMENT_NAMES } from '@core/legal/legal-documents'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { ListRow, LogoMark, RowGroup, Text, Wordmark } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppServices } from '@/hooks/useAppServices'

export function AboutScreen(): ReactElement {
	const { t } = useTranslation('settings')
	const { contactEmail } = useAppServices()
	const navigation = useAppNavigation()
	const language = useLanguage()

	return (
		<Screen>
			<ScreenHeader title={t('about.title')} />
			<ScrollBody>
				<View className='items-center gap-2.5 py-6'>
					<LogoMark size={72} />
					<Wordmark size='lg' />
					<Text variant='caption' tone='muted' selectable>
						{t('about.version', { version: Constants.expoConfig?.version })}
					</Text>
				</View>
				<RowGroup>
					{LEGAL_DOCUMENT_NAMES.map(document => (
						<ListRow
							key={document}
							icon={FileText}
							title={LEGAL_DOCUMENTS[document][language].title}
							onPress={() => navigation.navigate('Legal', { document })}
						/>
					))}
					<ListRow
						icon={Mail}
						title={t('about.contact')}
						subtitle={contactEmail}
						onPress={() => void openURL(`mailto:${contactEmail}`)}
					/>
				</RowGroup>
			</ScrollBody>
		</Screen>
	)
}
