import { createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import {
	createApplication,
	createJobPosting,
	createPostingDraft,
	readApplication,
	storeResume
} from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'

let context, recruiter, applicant, posting

beforeEach(async () => {
	context = createServerContext()
	context.setTime('2027-02-01T00:00:00Z')
	recruiter = await createRecruiter(context)
	applicant = await createVerifiedDoctor(context)
	posting = await createJobPosting(recruiter, { deadline: '2027-03-01' })
	await storeResume(applicant)
})

function submitApplication(postingId = posting.id) {
	return applicant.callApi('submitApplication', { postingId })
}

function withdrawApplication() {
	return applicant.callApi('withdrawApplication', { postingId: posting.id })
}

function setStatus(status, { note = '', caller = recruiter } = {}) {
	return caller.callApi('setApplicationStatus', {
		postingId: posting.id,
		applicantId: applicant.id,
		status,
		note
	})
}

async function readCounts() {
	return (await recruiter.callApi('getRecruiterPosting', { postingId: posting.id }))
		.applicantCounts
}

describe('submitApplication', () => {
	it('makes one application from ten concurrent calls', async () => {
		const results = await Promise.allSettled(
			Array.from({ length: 10 }, () => submitApplication())
		)

		expect(results.map(result => result.reason?.code).filter(Boolean)).toEqual(
			Array(9).fill('already-applied')
		)
		expect((await context.firestore.collection('applications').get()).size).toBe(1)
		expect(await readCounts()).toEqual({ submitted: 1 })
		expect(context.sentMails).toHaveLength(1)
	})

	it('counts each of ten concurrent applicants', async () => {
		await Promise.all(
			Array.from({ length: 10 }, async () =>
				createApplication(await createVerifiedDoctor(context), posting)
			)
		)

		expect(await readCounts()).toEqual({ submitted: 10 })
	})

	it('keeps the snapshot when the resume is edited', async () => {
		await submitApplication()

		await storeResume(applicant, { introduction: 'Rewritten' })

		expect((await readApplication(applicant, posting)).resumeSnapshot.introduction).toBe(
			'Five years of ward care.'
		)
	})

	it('takes the name and specialty from the verified record', async () => {
		await storeResume(applicant, { name: 'Someone Else', specialty: 'neurosurgery' })

		await submitApplication()

		expect((await readApplication(applicant, posting)).resumeSnapshot).toMatchObject({
			name: 'Kim Minjun',
			specialty: 'internalMedicine'
		})
	})

	it('accepts an application in the last second of the deadline in Seoul', async () => {
		context.setTime('2027-03-01T14:59:59Z')

		await submitApplication()

		expect(await readApplication(applicant, posting)).toMatchObject({ status: 'submitted' })
	})

	it('rejects an application at midnight in Seoul', async () => {
		context.setTime('2027-03-01T15:00:00Z')

		await expect(submitApplication()).rejects.toMatchObject({ code: 'deadline-passed' })
	})

	it('rejects an application to a closed posting', async () => {
		await recruiter.callApi('closePosting', { postingId: posting.id })

		await expect(submitApplication()).rejects.toMatchObject({ code: 'posting-closed' })
	})

	it('treats a draft as absent', async () => {
		await expect(submitApplication(await createPostingDraft(recruiter))).rejects.toMatchObject({
			code: 'not-found'
		})
	})

	it('rejects the posting’s own recruiter', async () => {
		await expect(createApplication(recruiter, posting)).rejects.toMatchObject({
			code: 'own-posting'
		})
	})

	it.each([
		['no entries', []],
		['a malformed entry', [{ type: 'experience', org: { nested: true } }]]
	])('rejects a resume with %s', async (_, entries) => {
		await storeResume(applicant, { entries })

		await expect(submitApplication()).rejects.toMatchObject({ code: 'resume-incomplete' })
	})

	it('sends the recruiter a push and an e-mail', async () => {
		await submitApplication()

		expect(context.sentPushes).toMatchObject([
			{ userId: recruiter.id, payload: { kind: 'newApplication', targetId: posting.id } }
		])
		expect(context.sentMails).toMatchObject([{ to: recruiter.email }])
	})
})

describe('setApplicationStatus', () => {
	beforeEach(() => submitApplication())

	it('records each change with its note', async () => {
		await setStatus('reviewing')
		await setStatus('interview', { note: 'Thursday at 17:30' })

		expect((await readApplication(applicant, posting)).history).toMatchObject([
			{ status: 'submitted' },
			{ status: 'reviewing', note: '' },
			{ status: 'interview', note: 'Thursday at 17:30' }
		])
		expect(await readCounts()).toEqual({ submitted: 0, reviewing: 0, interview: 1 })
	})

	it('notifies the applicant once per change, however often it is retried', async () => {
		for (const status of ['interview', 'interview', 'accepted']) await setStatus(status)

		expect(context.sentPushes.filter(({ userId }) => userId === applicant.id)).toHaveLength(2)
		expect(context.sentMails.filter(({ to }) => to === applicant.email)).toHaveLength(2)
	})

	it('names neither the hospital nor the applicant in any push or e-mail', async () => {
		await setStatus('interview', { note: 'Kim Minjun, please come to Hanbit' })

		expect(JSON.stringify([context.sentPushes, context.sentMails])).not.toMatch(
			/Hanbit|Minjun|Hospitalist/
		)
	})

	it.each([
		['submitted', 'withdrawn'],
		['interview', 'reviewing'],
		['rejected', 'interview']
	])('refuses a change from %s to %s', async (previousStatus, status) => {
		await setStatus(previousStatus)

		await expect(setStatus(status)).rejects.toMatchObject({
			code: 'application-status-changed'
		})
	})

	it('works after the posting is closed', async () => {
		await recruiter.callApi('closePosting', { postingId: posting.id })

		await setStatus('interview')

		expect(await readApplication(applicant, posting)).toMatchObject({ status: 'interview' })
	})

	it('hides the application from a recruiter who has moved to another hospital', async () => {
		await recruiter.updateUser({ recruiterHospitalName: 'Daon Hospital' })

		await expect(setStatus('rejected')).rejects.toMatchObject({ code: 'not-found' })
	})

	it('hides the application from another recruiter', async () => {
		const caller = await createRecruiter(context)

		await expect(setStatus('rejected', { caller })).rejects.toMatchObject({ code: 'not-found' })
	})
})

describe('withdrawApplication', () => {
	beforeEach(() => submitApplication())

	it.each(['submitted', 'reviewing'])('erases the snapshot of a %s application', async status => {
		await setStatus(status)

		await withdrawApplication()

		expect(await readApplication(applicant, posting)).toMatchObject({
			status: 'withdrawn',
			resumeSnapshot: null
		})
	})

	it.each(['interview', 'rejected'])('is refused at status=%s', async status => {
		await setStatus(status)

		await expect(withdrawApplication()).rejects.toMatchObject({
			code: 'application-status-changed'
		})
	})

	it('prevents another application', async () => {
		await withdrawApplication()

		await expect(submitApplication()).rejects.toMatchObject({ code: 'already-applied' })
	})

	it('commits only one of a withdrawal and a concurrent interview', async () => {
		const results = await Promise.allSettled([withdrawApplication(), setStatus('interview')])

		const { status } = await readApplication(applicant, posting)
		expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected'])
		expect(await readCounts()).toEqual({ submitted: 0, [status]: 1 })
	})
})
