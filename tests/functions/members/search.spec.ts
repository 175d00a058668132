import { LIMITS } from '@core/limits'

import { createAccount, createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { submitCredential } from '@tests/support/credentials'
import { createServerContext } from '@tests/support/server-context'

describe('with an applicant named 김서연', () => {
	let moderator
	let applicant

	beforeAll(async () => {
		const context = createServerContext()
		moderator = await createModerator(context)
		applicant = await createAccount(context, {
			email: 'seoyeon.kim-surgery@hospital.example.com'
		})
		await submitCredential(applicant, { name: '김서연' })
	})

	it.each([
		['the name', '김서연'],
		['the given name', '서연'],
		['initial consonants', 'ㄱㅅㅇ'],
		['a decomposed name', '김서연'.normalize('NFD')],
		['the start of the address', 'seoyeon.k'],
		['the whole address as pasted', ' Seoyeon.Kim-Surgery@Hospital.example.COM ']
	])('finds them by %s', async (_, query) => {
		const page = await moderator.callApi('searchMembers', { query, filter: 'all' })

		expect(page.items).toMatchObject([{ id: applicant.id, verification: 'pending' }])
	})

	it('finds nobody by another name', async () => {
		const page = await moderator.callApi('searchMembers', { query: '박', filter: 'all' })

		expect(page.items).toEqual([])
	})
})

describe.each([
	['moderators', { isModerator: true }],
	['recruiters', { isRecruiter: true }],
	['suspended', { accountStatus: 'suspended' }]
])('filter=%s', (filter, fields) => {
	let moderator
	let match
	let other

	beforeAll(async () => {
		const context = createServerContext()
		moderator = await createModerator(context)
		match = await createVerifiedDoctor(context, fields)
		other = await createVerifiedDoctor(context)
	})

	it('lists only matching accounts', async () => {
		const { items } = await moderator.callApi('searchMembers', { query: '', filter })

		expect(items.filter(({ id }) => id !== moderator.id)).toMatchObject([{ id: match.id }])
	})

	it('narrows a search', async () => {
		const { items } = await moderator.callApi('searchMembers', { query: other.email, filter })

		expect(items).toEqual([])
	})
})

it('pages through every account once', async () => {
	const context = createServerContext()
	const moderator = await createModerator(context)
	await Promise.all(Array.from({ length: LIMITS.pageSize }, () => createAccount(context)))
	const input = { query: '', filter: 'all' }

	const firstPage = await moderator.callApi('searchMembers', input)
	const secondPage = await moderator.callApi('searchMembers', {
		...input,
		cursor: firstPage.nextCursor
	})

	expect(firstPage.items).toHaveLength(LIMITS.pageSize)
	expect(secondPage).toMatchObject({ items: [{ id: moderator.id }], nextCursor: null })
})

it('finds invited staff by name', async () => {
	const moderator = await createModerator(createServerContext())
	const { userId } = await moderator.callApi('inviteStaff', {
		email: 'hr@example.com',
		name: '최유나',
		hospitalName: '다온병원',
		language: 'ko'
	})

	const page = await moderator.callApi('searchMembers', { query: 'ㅊㅇㄴ', filter: 'all' })

	expect(page.items).toMatchObject([{ id: userId }])
})

it('finds a member by the name on a newly approved credential', async () => {
	const context = createServerContext()
	const [moderator, doctor] = await Promise.all([
		createModerator(context),
		createVerifiedDoctor(context)
	])
	const { credentialId } = await submitCredential(doctor, { name: '한유나' })
	await moderator.callApi('approveCredential', { credentialId })

	const page = await moderator.callApi('searchMembers', { query: '한유', filter: 'all' })

	expect(page.items).toMatchObject([{ id: doctor.id }])
})
