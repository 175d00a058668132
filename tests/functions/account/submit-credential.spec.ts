import { countRecords } from '@functions/platform/documents'

import {
	createAccount,
	createPendingDoctor,
	createRejectedDoctor,
	createStaff,
	createVerifiedStudent
} from '@tests/support/accounts'
import { buildCredentialInput, submitCredential } from '@tests/support/credentials'
import { createServerContext } from '@tests/support/server-context'

let context

beforeEach(() => {
	context = createServerContext()
})

it('makes a new account pending, and records the accepted terms', async () => {
	const applicant = await createAccount(context)

	await submitCredential(applicant, { number: '제 12345 호' })

	expect(await applicant.readUser()).toMatchObject({
		name: '김서연',
		verification: 'pending',
		latestCredential: { kind: 'licence', number: '12345', decision: null },
		termsAcceptance: { version: '2027-01-01' }
	})
})

it('keeps an applicant out of the directory', async () => {
	await submitCredential(await createAccount(context))

	expect(await countRecords(context.firestore.collection('profiles'))).toBe(0)
})

it('stores one credential when the request is repeated', async () => {
	const applicant = await createAccount(context)
	const input = await submitCredential(applicant)

	await applicant.callApi('submitCredential', input)

	expect(await countRecords(context.firestore.collection('credentials'))).toBe(1)
})

it('returns a rejected applicant to pending, without the old reason', async () => {
	const applicant = await createRejectedDoctor(context)

	await submitCredential(applicant)

	expect(await applicant.readUser()).toMatchObject({
		verification: 'pending',
		rejectReason: null,
		latestCredential: { submissionNumber: 2 }
	})
})

it('keeps a member verified in their current role while a new credential waits', async () => {
	const student = await createVerifiedStudent(context)

	await submitCredential(student, { role: 'doctor' })

	expect(await student.readUser()).toMatchObject({
		name: student.name,
		role: 'student',
		verification: 'verified'
	})
})

it.each([
	['an account without a device key', createAccount, 'device-not-registered'],
	['an applicant who awaits a decision', createPendingDoctor, 'credential-already-pending'],
	['hospital staff', createStaff, 'permission-denied']
])('refuses %s', async (_, createCaller, code) => {
	const caller = await createCaller(context)

	const result = caller.callApi('submitCredential', await buildCredentialInput(caller))

	await expect(result).rejects.toMatchObject({ code })
})

it('refuses the id of another applicant’s credential', async () => {
	const { latestCredential } = await createPendingDoctor(context)
	const applicant = await createRejectedDoctor(context)
	const input = { ...(await buildCredentialInput(applicant)), credentialId: latestCredential.id }

	await expect(applicant.callApi('submitCredential', input)).rejects.toMatchObject({
		code: 'conflict'
	})
})

it('refuses a photo that another account uploaded', async () => {
	const input = await buildCredentialInput(await createAccount(context))
	const applicant = await createRejectedDoctor(context)

	await expect(applicant.callApi('submitCredential', input)).rejects.toMatchObject({
		code: 'upload-missing'
	})
})
