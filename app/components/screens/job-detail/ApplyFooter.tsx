import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ApplicationStatusBadge } from '@/components/jobs/ApplicationStatusBadge'
import { RefusalNotice } from '@/components/jobs/RefusalNotice'
import { ScreenFooter } from '@/components/layout'
import { Button, ListRow } from '@/components/ui'
import { useApplicationRefusal } from '@/hooks/jobs/useApplicationRefusal'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToast } from '@/hooks/useToast'
import type { PostingListing } from '@/services/jobs/posting.service'

export function ApplyFooter({ posting }: { posting: PostingListing }): ReactElement {
	const { t } = useTranslation(['jobs', 'errors'])
	const { showInfo } = useToast()
	const navigation = useAppNavigation()
	const refusal = useApplicationRefusal(posting)
	const { id: postingId, applicationStatus } = posting

	if (applicationStatus !== null) {
		return (
			<ScreenFooter className='gap-0 pt-0'>
				<ListRow
					title={t('detail.yourApplication')}
					trailing={<ApplicationStatusBadge status={applicationStatus} />}
					hasChevron
					onPress={() => navigation.navigate('OwnApplication', { postingId })}
				/>
				<Button
					variant='secondary'
					label={t('detail.apply')}
					onPress={() =>
						showInfo(t('errors:already-applied'), {
							detail: t('detail.alreadyAppliedMessage')
						})
					}
				/>
			</ScreenFooter>
		)
	}

	return (
		<ScreenFooter>
			{refusal && <RefusalNotice refusal={refusal} />}
			<Button
				label={t('detail.apply')}
				disabled={refusal !== null}
				onPress={() => navigation.navigate('ResumePreview', { postingId })}
			/>
		</ScreenFooter>
	)
}
