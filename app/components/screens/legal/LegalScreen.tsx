import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import { useLanguage } from '@core/hooks/useLanguage'
import { LEGAL_DOCUMENTS, LEGAL_VERSION, type LegalDocumentName } from '@core/legal/legal-documents'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { Notice, Text } from '@/components/ui'
import { useAppServices } from '@/hooks/useAppServices'
import type { ScreenProps } from '@/navigation/route-table'

export function LegalScreen({ route }: ScreenProps<{ document: LegalDocumentName }>): ReactElement {
	const { t } = useTranslation('account')
	const { formatCalendarDate } = useFormat()
	const { contactEmail } = useAppServices()
	const { title, sections } = LEGAL_DOCUMENTS[route.params.document][useLanguage()]

	return (
		<Screen>
			<ScreenHeader
				title={title}
				subtitle={t('legal.effectiveDate', {
					date: formatCalendarDate(LEGAL_VERSION, 'medium')
				})}
			/>
			<ScrollBody className='gap-5'>
				{sections.map(({ heading, body }) => (
					<View key={heading} className='gap-1.5'>
						<Text role='heading' variant='headline'>
							{heading}
						</Text>
						<Text tone='muted' selectable>
							{body}
						</Text>
					</View>
				))}
				<Notice message={t('legal.contact', { contactEmail })} />
			</ScrollBody>
		</Screen>
	)
}
