import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { ReviewPhotos } from '@/components/moderation/ReviewPhotos'
import { Notice } from '@/components/ui'
import { useCredentialReviewQuery } from '@/hooks/credentials/useCredentialQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { CredentialFacts } from './CredentialFacts'
import { DecisionFooter } from './DecisionFooter'

export function CredentialReviewScreen({
	route
}: ScreenProps<{ credentialId: string }>): ReactElement {
	const { t } = useTranslation('credentials')
	const query = useCredentialReviewQuery(route.params.credentialId)

	return (
		<Screen>
			<ScreenHeader title={t('review.title')} />
			<QueryView query={query}>
				{({ credential, email, duplicate, imageUrls }) => (
					<>
						<ScrollBody onRefresh={query.refetch}>
							<CredentialFacts credential={credential} email={email} />
							{duplicate && (
								<Notice
									icon={TriangleAlert}
									tone='warning'
									message={t(`review.duplicate.${duplicate}`)}
								/>
							)}
							<ReviewPhotos imageUrls={imageUrls} />
							{credential.decision !== null && (
								<Notice tone='neutral' message={t('review.photoDeleted')} />
							)}
						</ScrollBody>
						{credential.decision === null && <DecisionFooter credential={credential} />}
					</>
				)}
			</QueryView>
		</Screen>
	)
}
