import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { findOrCreateUser } from '@functions/account/find-or-create-user'
import { appointModerator } from '@functions/members/appoint-moderator'

import { getEmulatorEnvironment } from '@dev/emulator-environment'
import {
	createModerator,
	createRecruiter,
	createSuspendedDoctor,
	createVerifiedDoctor,
	createVerifiedStudent
} from '@tests/support/accounts'
import { createJobPosting, createRecruiterRequest, readPosting } from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

describe('recruiter rights', () => {
	const hospitalName = 'Daon Hospital'

	it('let a doctor publish for the named hospital', async () => {
		const doctor = await createVerifiedDoctor(context)

		await moderator.callApi('grantRecruiterRights', { userId: doctor.id, hospitalName })

		expect(await createJobPosting(doctor)).toMatchObject({ status: 'open', hospitalName })
	})

	it('settle the doctor’s pending request', async () => {
		const doctor = await createVerifiedDoctor(context)
		const requestId = await createRecruiterRequest(doctor)

		await moderator.callApi('grantRecruiterRights', { userId: doctor.id, hospitalName })

		const { request } = await doctor.callApi('getOwnRecruiterRequest', {})
		expect(request).toMatchObject({ id: requestId, status: 'approved' })
	})

	it('are refused for a student', async () => {
		const { id: userId } = await createVerifiedStudent(context)

		await expect(
			moderator.callApi('grantRecruiterRights', { userId, hospitalName })
		).rejects.toMatchObject({ code: 'conflict' })
	})

	it('end with the recruiter’s postings closed and no way to publish', async () => {
		const recruiter = await createRecruiter(context)
		const posting = await createJobPosting(recruiter)

		await moderator.callApi('revokeRecruiterRights', {
			userId: recruiter.id,
			reason: 'Left the hospital'
		})

		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
		await expect(createJobPosting(recruiter)).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})
})

describe('moderator rights', () => {
	it('apply to an existing sign-in', async () => {
		const doctor = await createVerifiedDoctor(context)

		await moderator.callApi('grantModeratorRights', { userId: doctor.id })

		expect(await doctor.callApi('getCurrentModerator', {})).toEqual({
			id: doctor.id,
			name: doctor.name,
			email: doctor.email
		})
	})

	it('end at once', async () => {
		const colleague = await createModerator(context)

		await moderator.callApi('revokeModeratorRights', { userId: colleague.id })

		await expect(colleague.callApi('getCurrentModerator', {})).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it.each(['revokeModeratorRights', 'suspendMember'])(
		'of the last active moderator survive %s',
		async operation => {
			await createSuspendedDoctor(context, { isModerator: true })

			const result = moderator.callApi(operation, { userId: moderator.id, reason: 'Leaving' })

			await expect(result).rejects.toMatchObject({ code: 'last-moderator' })
		}
	)

	it('stay with one of two moderators who remove each other concurrently', async () => {
		const colleague = await createModerator(context)

		await Promise.allSettled([
			moderator.callApi('revokeModeratorRights', { userId: colleague.id }),
			colleague.callApi('revokeModeratorRights', { userId: moderator.id })
		])

		const users = await Promise.all([moderator.readUser(), colleague.readUser()])
		expect(users.filter(user => user.isModerator)).toHaveLength(1)
	})
})

describe('grant-moderator', () => {
	function runScript(email: string) {
		return promisify(execFile)('npm', ['run', 'grant-moderator', '--', email], {
			env: {
				...process.env,
				...getEmulatorEnvironment(),
				GOOGLE_CLOUD_PROJECT: context.projectId
			}
		})
	}

	it('makes a new address a moderator from its first sign-in', async () => {
		await runScript('First@Example.com')

		const user = await findOrCreateUser(context, { email: 'first@example.com', language: 'en' })
		expect(user.isModerator).toBe(true)
	})

	it('names an argument that is not an address', async () => {
		await expect(runScript('kim')).rejects.toMatchObject({
			code: 1,
			stderr: expect.stringContaining('email is "kim"')
		})
	})

	it('is audited once when it is repeated', async () => {
		const doctor = await createVerifiedDoctor(context)

		await appointModerator(context, doctor.email)
		await appointModerator(context, doctor.email)

		const { items } = await doctor.callApi('listAuditEntries', {})
		expect(items).toMatchObject([
			{ moderatorId: 'operator', action: 'grantModeratorRights', targetName: doctor.name }
		])
	})

	it('refuses a suspended account', async () => {
		const { email } = await createSuspendedDoctor(context)

		await expect(appointModerator(context, email)).rejects.toThrow('accountStatus=suspended')
	})
})
