import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader } from '@/components/layout'
import { FieldsSkeleton } from '@/components/ui'
import { useRecruiterPostingQuery } from '@/hooks/jobs/useRecruiterQueries'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import type { ScreenProps } from '@/navigation/route-table'

import { PostingForm } from './PostingForm'

export interface PostingEditorParams {
	postingId: string
	/** Starts a new posting from this one, which stays as it is. */
	isCopy?: boolean
}

export function PostingEditorScreen({ route }: ScreenProps<PostingEditorParams>): ReactElement {
	const { postingId, isCopy } = route.params
	const { t } = useTranslation('jobs')
	const { recruiterHospitalName } = useCurrentUser()
	const query = useRecruiterPostingQuery(postingId)

	return (
		<Screen>
			<ScreenHeader
				title={t(isCopy ? 'editor.newTitle' : 'editor.editTitle')}
				subtitle={recruiterHospitalName}
			/>
			<QueryView query={query} skeleton={<FieldsSkeleton />}>
				{posting =>
					isCopy ? (
						<PostingForm
							posting={null}
							initialValues={{ ...posting, deadline: null }}
						/>
					) : (
						<PostingForm posting={posting} />
					)
				}
			</QueryView>
		</Screen>
	)
}
