import { Query } from 'firebase-admin/firestore'

import { LEGAL_VERSION } from '@core/legal/legal-documents'

import {
	createAccount,
	createModerator,
	createPendingDoctor,
	createRecruiter,
	createStaff,
	createVerifiedDoctor,
	createVerifiedStudent,
	signInAgain
} from '@tests/support/accounts'
import { createApplication, createJobPosting, createRecruiterRequest } from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

let context, moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

describe('recruiter requests', () => {
	let doctor, requestId

	beforeEach(async () => {
		doctor = await createVerifiedDoctor(context)
		requestId = await createRecruiterRequest(doctor)
	})

	function approveRequest() {
		return moderator.callApi('approveRecruiterRequest', { requestId })
	}

	function declineRequest() {
		return moderator.callApi('declineRecruiterRequest', { requestId, reason: 'Unconfirmed' })
	}

	async function listRequests(status) {
		return (await moderator.callApi('listRecruiterRequests', { status })).items
	}

	it('queue once when retried', async () => {
		await createRecruiterRequest(doctor, requestId)

		expect(await listRequests('pending')).toMatchObject([
			{ id: requestId, name: 'Kim Minjun', hospitalName: 'Daon Hospital' }
		])
	})

	it('admit one pending request per doctor', async () => {
		await expect(createRecruiterRequest(doctor)).rejects.toMatchObject({
			code: 'recruiter-request-pending'
		})
	})

	it.each([
		['a student', createVerifiedStudent, 'recruiter-doctor-required'],
		['a recruiter', createRecruiter, 'recruiter-already-granted']
	])('are refused from %s', async (_, createCaller, code) => {
		await expect(createRecruiterRequest(await createCaller(context))).rejects.toMatchObject({
			code
		})
	})

	it('let the doctor publish for the named hospital once approved', async () => {
		await approveRequest()

		expect(await createJobPosting(doctor)).toMatchObject({ hospitalName: 'Daon Hospital' })
		expect(await listRequests('approved')).toMatchObject([{ id: requestId }])
	})

	it('are announced when the update of earlier postings fails after an approval', async () => {
		jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('The query failed'))

		await expect(approveRequest()).rejects.toThrow('The query failed')

		expect(context.sentMails).toMatchObject([{ to: doctor.email }])
	})

	it('are audited and announced once when an approval is retried', async () => {
		await approveRequest()
		await approveRequest()

		expect(await readAuditEntries(context)).toMatchObject([
			{ action: 'approveRecruiterRequest', moderatorId: moderator.id }
		])
		expect(context.sentPushes).toMatchObject([
			{ userId: doctor.id, payload: { kind: 'recruiterDecision', targetId: doctor.id } }
		])
		expect(context.sentMails).toMatchObject([{ to: doctor.email }])
	})

	it('give a declined doctor the reason and no rights', async () => {
		await declineRequest()

		expect(await doctor.callApi('getOwnRecruiterRequest', {})).toMatchObject({
			request: { status: 'declined', declineReason: 'Unconfirmed' }
		})
		expect(await doctor.readUser()).toMatchObject({ isRecruiter: false })
	})

	it('can be made again after a decline', async () => {
		await declineRequest()

		const nextRequestId = await createRecruiterRequest(doctor)

		expect(await listRequests('pending')).toMatchObject([{ id: nextRequestId }])
	})

	it('cannot be approved after a decline', async () => {
		await declineRequest()

		await expect(approveRequest()).rejects.toMatchObject({ code: 'recruiter-request-decided' })
	})

	it('cannot be approved while the doctor is suspended', async () => {
		await doctor.updateUser({ accountStatus: 'suspended' })

		await expect(approveRequest()).rejects.toMatchObject({ code: 'recruiter-doctor-required' })
	})
})

describe('inviteStaff', () => {
	function inviteStaff(email) {
		return moderator.callApi('inviteStaff', {
			email,
			name: 'Noh Miyoung',
			hospitalName: 'Nuri General Hospital',
			language: 'en'
		})
	}

	it('creates an audited staff account with the verified claim and no profile', async () => {
		const { userId } = await inviteStaff('hr@nuri.test')

		expect((await context.auth.getUser(userId)).customClaims).toEqual({ verified: true })
		expect((await context.firestore.doc(`profiles/${userId}`).get()).exists).toBe(false)
		expect(await readAuditEntries(context)).toMatchObject([
			{ action: 'inviteStaff', targetId: userId }
		])
	})

	it('keeps the hospital’s spelling when staff are invited again', async () => {
		const staff = await createStaff(context, { recruiterHospitalName: 'NURI General Hospital' })

		await inviteStaff(staff.email)

		expect((await staff.readUser()).recruiterHospitalName).toBe('NURI General Hospital')
	})

	it('e-mails the invitation', async () => {
		await inviteStaff('hr@nuri.test')

		expect(context.sentMails).toMatchObject([
			{ to: 'hr@nuri.test', text: expect.stringContaining('Nuri General Hospital') }
		])
	})

	it('keeps one account however the address is typed', async () => {
		await inviteStaff('hr@nuri.test')
		await inviteStaff(' HR@Nuri.test ')

		expect((await moderator.callApi('listStaff', {})).items).toMatchObject([
			{ email: 'hr@nuri.test', hasRecruiterRights: true, hasSignedIn: false }
		])
	})

	it.each([
		['an unregistered account', () => createAccount(context)],
		['staff whose rights ended', () => createStaff(context, { isRecruiter: false })]
	])('lets %s publish for the named hospital', async (_, createInvitee) => {
		const invitee = await createInvitee()

		await inviteStaff(invitee.email)

		const staff = await signInAgain(invitee)
		await staff.callApi('acceptStaffTerms', { termsVersion: LEGAL_VERSION })
		expect(await createJobPosting(staff)).toMatchObject({
			hospitalName: 'Nuri General Hospital'
		})
	})

	it('lets staff publish nothing until they accept the terms', async () => {
		const invitee = await createAccount(context)

		await inviteStaff(invitee.email)

		await expect(createJobPosting(await signInAgain(invitee))).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it.each([
		['a member', createVerifiedDoctor],
		['a pending doctor', createPendingDoctor],
		['another hospital’s staff', createStaff]
	])('refuses the address of %s', async (_, createOwner) => {
		const { email } = await createOwner(context)

		await expect(inviteStaff(email)).rejects.toMatchObject({ code: 'staff-email-in-use' })
	})
})

describe('rights that are granted again', () => {
	const OTHER_SPELLING = 'HANBIT UniversityHospital'

	function grantRights({ id: userId }, hospitalName) {
		return moderator.callApi('grantRecruiterRights', { userId, hospitalName })
	}

	async function approveRequest(doctor, hospitalName) {
		const requestId = 'again'
		await doctor.callApi('requestRecruiterRights', { requestId, hospitalName, note: 'Back' })
		await moderator.callApi('approveRecruiterRequest', { requestId })
	}

	function inviteStaff({ email, name }, hospitalName) {
		return moderator.callApi('inviteStaff', { email, name, hospitalName, language: 'en' })
	}

	/** Revokes the rights after one application. Resolves to a change of that application's status. */
	async function createEarlierApplication(recruiter) {
		const { postingId, applicantId } = await createApplication(
			await createVerifiedDoctor(context),
			await createJobPosting(recruiter)
		)
		await moderator.callApi('revokeRecruiterRights', { userId: recruiter.id, reason: 'Left' })
		return { postingId, applicantId, status: 'interview', note: '' }
	}

	it.each([
		['a direct grant', createRecruiter, grantRights],
		['an approved request', createRecruiter, approveRequest],
		['an invitation', createStaff, inviteStaff]
	])(
		'reach earlier applicants after %s with another spelling',
		async (_, createCaller, grant) => {
			const recruiter = await createCaller(context)
			const statusChange = await createEarlierApplication(recruiter)

			await grant(recruiter, OTHER_SPELLING)

			await recruiter.callApi('setApplicationStatus', statusChange)
			expect(
				await recruiter.callApi('listRecruiterPostings', { status: null })
			).toMatchObject({
				items: [{ hospitalName: OTHER_SPELLING, applicantCounts: { interview: 1 } }]
			})
		}
	)

	it('do not reach the applicants of a hospital with a similar name', async () => {
		const recruiter = await createRecruiter(context)
		const statusChange = await createEarlierApplication(recruiter)

		await grantRights(recruiter, 'Hanbit University Hospital 2')

		await expect(recruiter.callApi('setApplicationStatus', statusChange)).rejects.toMatchObject(
			{ code: 'not-found' }
		)
	})
})
