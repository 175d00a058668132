import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useLanguage } from '@core/hooks/useLanguage'
import { LEGAL_DOCUMENTS, LEGAL_DOCUMENT_NAMES } from '@core/legal/legal-documents'

import { TextButton, cn } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function LegalLinks({ className }: { className?: string }): ReactElement {
	const navigation = useAppNavigation()
	const language = useLanguage()

	return (
		<View className={cn('flex-row flex-wrap gap-x-6', className)}>
			{LEGAL_DOCUMENT_NAMES.map(document => (
				<TextButton
					key={document}
					label={LEGAL_DOCUMENTS[document][language].title}
					onPress={() => navigation.navigate('Legal', { document })}
				/>
			))}
		</View>
	)
}
