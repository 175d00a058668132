import Send from 'lucide-react-native/icons/send'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RefusalNotice } from '@/components/jobs/RefusalNotice'
import { ScreenFooter } from '@/components/layout'
import { Button, Checkbox } from '@/components/ui'
import { useApplicationRefusal } from '@/hooks/jobs/useApplicationRefusal'
import { useJobsApi } from '@/hooks/jobs/useJobsApi'
import { useSaveResume } from '@/hooks/jobs/useResume'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToast } from '@/hooks/useToast'
import type { PostingListing } from '@/services/jobs/posting.service'
import type { OwnResume } from '@/services/jobs/resume.service'

interface ConsentFooterProps {
	posting: PostingListing
	resume: OwnResume
}

export function ConsentFooter({ posting, resume }: ConsentFooterProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const callApi = useJobsApi()
	const saveResume = useSaveResume()
	const refusal = useApplicationRefusal(posting)
	const [hasConsented, setHasConsented] = useState(false)

	async function submitApplication(): Promise<void> {
		if (!resume.isStored) await saveResume(resume.content)
		await callApi('submitApplication', { postingId: posting.id })
		showSuccess(t('preview.submitted'))
		navigation.goBack()
	}

	return (
		<ScreenFooter>
			{refusal ? (
				<RefusalNotice refusal={refusal} />
			) : (
				<Checkbox
					label={t('preview.consent', { hospitalName: posting.hospitalName })}
					value={hasConsented}
					onChange={setHasConsented}
				/>
			)}
			<Button
				icon={Send}
				label={t('preview.submit')}
				disabled={!hasConsented || refusal !== null}
				onPress={submitApplication}
			/>
		</ScreenFooter>
	)
}
