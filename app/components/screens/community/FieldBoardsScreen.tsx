import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sortSpecialties } from '@core/community/board'
import { getSpecialtySearchNames } from '@core/reference/specialties'
import { containsPhrase } from '@core/text/search'

import { FormBody, Screen, ScreenHeader } from '@/components/layout'
import { EmptyState, RowGroup, SearchField } from '@/components/ui'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { FieldBoardRow } from './FieldBoardRow'

export function FieldBoardsScreen(): ReactElement {
	const { t } = useTranslation('community')
	const [phrase, setPhrase] = useState('')
	const specialties = sortSpecialties(useCurrentUser().specialty).filter(specialty =>
		getSpecialtySearchNames(specialty).some(name => containsPhrase(name, phrase))
	)

	return (
		<Screen>
			<ScreenHeader title={t('home.fieldBoards')} />
			<FormBody className='gap-3'>
				<SearchField
					value={phrase}
					onChangeText={setPhrase}
					placeholder={t('home.findField')}
				/>
				{specialties.length === 0 ? (
					<EmptyState
						icon={SearchX}
						tone='neutral'
						title={t('home.noFieldTitle')}
						message={t('search.noMatchMessage')}
					/>
				) : (
					<RowGroup>
						{specialties.map(specialty => (
							<FieldBoardRow key={specialty} specialty={specialty} />
						))}
					</RowGroup>
				)}
			</FormBody>
		</Screen>
	)
}
