import Eye from 'lucide-react-native/icons/eye'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getBoard, getFieldBoardId } from '@core/community/board'
import { canPostToBoard } from '@core/community/posting-policy'
import type { Specialty } from '@core/reference/specialties'

import { SPECIALTY_ICONS } from '@/components/community/community-icons'
import { Badge, ListRow } from '@/components/ui'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

export function FieldBoardRow({
	specialty,
	subtitle
}: {
	specialty: Specialty
	subtitle?: string
}): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const navigation = useAppNavigation()
	const boardId = getFieldBoardId(specialty)
	const { isAllowed } = canPostToBoard(useCurrentUser(), getBoard(boardId), null)

	return (
		<ListRow
			{...SPECIALTY_ICONS[specialty]}
			iconSize='md'
			title={getBoardName(boardId)}
			subtitle={subtitle}
			trailing={
				isAllowed ? (
					<Badge tone='primary' label={t('home.yourField')} />
				) : (
					<Badge icon={Eye} label={t('home.readOnly')} />
				)
			}
			onPress={() => navigation.navigate('Board', { boardId })}
		/>
	)
}
