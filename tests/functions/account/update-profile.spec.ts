import { createModerator, createVerifiedDoctor, readProfile } from '@tests/support/accounts'
import { getFirstOpenCaseId } from '@tests/support/community'
import { createServerContext } from '@tests/support/server-context'
import { createStoredUpload } from '@tests/support/uploads'

const DETAILS = { affiliation: 'Daon Hospital', biography: 'Hepatology', photoPath: null }

async function createDoctorWithPhoto() {
	const doctor = await createVerifiedDoctor(createServerContext())
	const photoPath = await createStoredUpload(doctor.id, 'avatar', doctor)
	await doctor.callApi('updateProfile', { ...DETAILS, photoPath })
	return { doctor, photoPath, context: doctor.context }
}

describe('updateProfile', () => {
	it('makes the new affiliation searchable', async () => {
		const { doctor } = await createDoctorWithPhoto()

		expect((await readProfile(doctor)).searchTerms).toContain('daon')
	})

	it('ignores a name, role or specialty in the input', async () => {
		const doctor = await createVerifiedDoctor(createServerContext())

		await doctor.callApi('updateProfile', {
			...DETAILS,
			name: 'Other',
			role: 'student',
			specialty: 'surgery'
		})

		expect(await readProfile(doctor)).toMatchObject({
			name: doctor.name,
			role: 'doctor',
			specialty: doctor.specialty
		})
	})

	it('keeps the photo when the request is repeated', async () => {
		const { context, doctor, photoPath } = await createDoctorWithPhoto()

		await doctor.callApi('updateProfile', { ...DETAILS, photoPath })

		expect(await context.mediaStore.hasObject(photoPath)).toBe(true)
	})

	it('deletes a removed photo', async () => {
		const { context, doctor, photoPath } = await createDoctorWithPhoto()

		await doctor.callApi('updateProfile', DETAILS)

		expect(await context.mediaStore.hasObject(photoPath)).toBe(false)
	})

	it('refuses another member’s photo', async () => {
		const { context, photoPath } = await createDoctorWithPhoto()
		const colleague = await createVerifiedDoctor(context)

		await expect(
			colleague.callApi('updateProfile', { ...DETAILS, photoPath })
		).rejects.toMatchObject({ code: 'upload-missing' })
	})
})

it('removing a reported profile clears what the member wrote and keeps the name', async () => {
	const { context, doctor } = await createDoctorWithPhoto()
	const [reporter, moderator] = await Promise.all([
		createVerifiedDoctor(context),
		createModerator(context)
	])
	await reporter.callApi('createReport', {
		target: { type: 'profile', id: doctor.id, parentId: null },
		reason: 'spam',
		note: ''
	})

	await moderator.callApi('removeReportedContent', {
		caseId: await getFirstOpenCaseId(moderator)
	})

	expect(await readProfile(doctor)).toMatchObject({
		name: doctor.name,
		affiliation: '',
		biography: '',
		photoPath: null
	})
})
