import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, ScreenHeader } from '@/components/layout'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { PostingForm } from './PostingForm'

export function NewPostingScreen(): ReactElement {
	const { t } = useTranslation('jobs')
	const { recruiterHospitalName } = useCurrentUser()

	return (
		<Screen>
			<ScreenHeader title={t('editor.newTitle')} subtitle={recruiterHospitalName} />
			<PostingForm posting={null} />
		</Screen>
	)
}
