import { MINUTE_MS } from '@core/time/durations'

import { createModerator, createPendingDoctor, createVerifiedDoctor } from '@tests/support/accounts'
import { getFirstOpenCaseId } from '@tests/support/community'
import { createServerContext } from '@tests/support/server-context'

it('lists decided credentials newest first', async () => {
	const context = createServerContext()
	const moderator = await createModerator(context)
	for (const name of ['Earlier', 'Later']) {
		const { latestCredential } = await createPendingDoctor(context, { name })
		await moderator.callApi('approveCredential', { credentialId: latestCredential.id })
		context.advanceTime(MINUTE_MS)
	}

	const { items } = await moderator.callApi('listCredentials', { decision: 'approved' })

	expect(items.map(({ name }) => name)).toEqual(['Later', 'Earlier'])
})

it('lists dismissed report cases newest first', async () => {
	const context = createServerContext()
	const moderator = await createVerifiedDoctor(context, { isModerator: true })
	for (const name of ['Earlier', 'Later']) {
		const { id } = await createVerifiedDoctor(context, { name })
		await moderator.callApi('createReport', {
			target: { type: 'profile', id, parentId: null },
			reason: 'spam',
			note: ''
		})
		await moderator.callApi('dismissReports', { caseId: await getFirstOpenCaseId(moderator) })
		context.advanceTime(MINUTE_MS)
	}

	const { items } = await moderator.callApi('listReportCases', { status: 'dismissed' })

	expect(items.map(({ excerpt }) => excerpt)).toEqual(['Later', 'Earlier'])
})
