import { createId } from '@core/id'
import { getSeoulDate } from '@core/time/seoul-date'

import { closeRecruiterPostings } from '@functions/jobs/close-recruiter-postings'
import { listRecords } from '@functions/platform/documents'

import { createModerator, createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import {
	buildPostingDetails,
	createApplication,
	createJobPosting,
	createPostingDraft,
	readPosting
} from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'

let context, recruiter

beforeEach(async () => {
	context = createServerContext()
	context.setTime('2027-02-01T00:00:00Z')
	recruiter = await createRecruiter(context)
})

function publishPosting(postingId, overrides = {}) {
	return recruiter.callApi('publishPosting', {
		postingId,
		details: buildPostingDetails(context, overrides)
	})
}

async function listEvents() {
	const events = await listRecords(context.firestore.collection('events'))
	return events.map(({ type, linkedPostingId, startsAt }) => ({
		type,
		linkedPostingId,
		date: getSeoulDate(startsAt)
	}))
}

describe('drafts', () => {
	it('need only a title', async () => {
		const postingId = createId()
		const draft = {
			title: 'Fellow',
			salaryText: '',
			body: '',
			contactEmail: '',
			contactPhone: ''
		}

		await recruiter.callApi('savePostingDraft', { postingId, draft })

		expect(await readPosting(context, postingId)).toMatchObject({
			status: 'draft',
			title: 'Fellow',
			deadline: null
		})
	})

	it('can be deleted', async () => {
		const postingId = await createPostingDraft(recruiter)

		await recruiter.callApi('deletePostingDraft', { postingId })

		expect(await readPosting(context, postingId)).toBeNull()
	})

	it.each(['savePostingDraft', 'deletePostingDraft'])(
		'%s leaves a published posting alone',
		async operation => {
			const { id } = await createJobPosting(recruiter)

			const result = recruiter.callApi(operation, {
				postingId: id,
				draft: buildPostingDetails(context)
			})

			await expect(result).rejects.toMatchObject({ code: 'posting-already-published' })
		}
	)

	it.each([
		'getRecruiterPosting',
		'savePostingDraft',
		'deletePostingDraft',
		'publishPosting',
		'closePosting'
	])('are hidden from another recruiter’s %s', async operation => {
		const postingId = await createPostingDraft(recruiter)
		const otherRecruiter = await createRecruiter(context)
		const details = buildPostingDetails(context)

		const result = otherRecruiter.callApi(operation, { postingId, details, draft: details })

		await expect(result).rejects.toMatchObject({ code: 'not-found' })
	})
})

describe('publishPosting', () => {
	it('names the hospital of the recruiter’s rights', async () => {
		const posting = await createJobPosting(recruiter, { hospitalName: 'Another Hospital' })

		expect(posting).toMatchObject({
			status: 'open',
			hospitalName: 'Hanbit University Hospital'
		})
	})

	it.each(['2027-01-31', '2028-02-02'])('rejects deadline=%s', async deadline => {
		await expect(publishPosting(createId(), { deadline })).rejects.toMatchObject({
			code: 'deadline-out-of-range'
		})
	})

	it('does not reopen a closed posting', async () => {
		const { id } = await createJobPosting(recruiter)
		await recruiter.callApi('closePosting', { postingId: id })

		await expect(publishPosting(id)).rejects.toMatchObject({ code: 'posting-closed' })
	})
})

describe('the calendar event', () => {
	it('appears on the deadline when a draft is published', async () => {
		const postingId = await createPostingDraft(recruiter)
		expect(await listEvents()).toEqual([])

		await publishPosting(postingId, { deadline: '2027-03-01' })

		expect(await listEvents()).toEqual([
			{ type: 'job', linkedPostingId: postingId, date: '2027-03-01' }
		])
	})

	it('moves with the deadline', async () => {
		const { id } = await createJobPosting(recruiter, { deadline: '2027-03-01' })

		await publishPosting(id, { deadline: '2027-04-15' })

		expect(await listEvents()).toMatchObject([{ date: '2027-04-15' }])
	})

	it('disappears when the posting closes', async () => {
		const { id } = await createJobPosting(recruiter)

		await recruiter.callApi('closePosting', { postingId: id })

		expect(await listEvents()).toEqual([])
	})
})

describe('listRecruiterPostings', () => {
	it('lists only the caller’s postings, with their applicant counts', async () => {
		const posting = await createJobPosting(recruiter)
		await createApplication(await createVerifiedDoctor(context), posting)
		await createJobPosting(await createRecruiter(context))

		const { items } = await recruiter.callApi('listRecruiterPostings', { status: null })

		expect(items).toMatchObject([{ id: posting.id, applicantCounts: { submitted: 1 } }])
	})

	it('filters by status', async () => {
		await createJobPosting(recruiter)
		const draftId = await createPostingDraft(recruiter)

		const { items } = await recruiter.callApi('listRecruiterPostings', { status: 'draft' })

		expect(items).toMatchObject([{ id: draftId }])
	})
})

describe('moderation', () => {
	it('closeRecruiterPostings closes that recruiter’s postings and no others', async () => {
		const posting = await createJobPosting(recruiter)
		const otherPosting = await createJobPosting(await createRecruiter(context))

		await closeRecruiterPostings(context, recruiter.id)

		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
		expect(await listEvents()).toMatchObject([{ linkedPostingId: otherPosting.id }])
	})

	it('removing a reported posting closes it and erases its text', async () => {
		const { id } = await createJobPosting(recruiter)
		const [reporter, moderator] = await Promise.all([
			createVerifiedDoctor(context),
			createModerator(context)
		])
		await reporter.callApi('createReport', {
			target: { type: 'posting', id, parentId: null },
			reason: 'spam',
			note: ''
		})
		const { items } = await moderator.callApi('listReportCases', { status: 'open' })

		await moderator.callApi('removeReportedContent', { caseId: items[0].id })

		expect(await readPosting(context, id)).toMatchObject({
			status: 'closed',
			isRemoved: true,
			body: '',
			contactEmail: ''
		})
	})
})
