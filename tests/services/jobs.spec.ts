import { deleteApp, initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, getDocsFromServer, getFirestore } from 'firebase/firestore'
import { createStore } from 'zustand/vanilla'

import { createId } from '@core/id'
import { EMPTY_POSTING_FILTERS } from '@core/jobs/posting'
import { LIMITS } from '@core/limits'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { fetchApplicantPage, fetchApplication } from '@/services/jobs/application.service'
import {
	fetchPostingCount,
	fetchPostingListing,
	fetchPostingPage,
	fetchSavedPostingPage
} from '@/services/jobs/posting.service'

import { LOOPBACK_HOST, getPorts } from '@dev/ports'
import { createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createApplication, createJobPosting } from '@tests/support/jobs'
import { createRulesContext } from '@tests/support/rules/rules-project'

jest.mock('firebase/firestore', () => {
	const sdk = jest.requireActual('firebase/firestore')
	return { ...sdk, getDocsFromServer: jest.fn() }
})

const COUNTED_MATCHES_PER_READ = 1000

let context, member, session

/** The part of a session that reads need, in this test's own project. */
function connectSession(user) {
	const { uid, sessionNumber, verified } = user.token
	const app = initializeApp({ projectId: context.projectId }, createId())
	const firestore = getFirestore(app)
	connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts().firestore, {
		mockUserToken: { sub: uid, sessionNumber, verified }
	})
	registerCleanup(() => deleteApp(app))
	return { firestore, userId: uid, account: createStore(() => ({ user })) }
}

beforeEach(async () => {
	getDocsFromServer.mockImplementation(jest.requireActual('firebase/firestore').getDocsFromServer)
	context = await createRulesContext()
	member = await createVerifiedDoctor(context)
	session = connectSession(member)
})

function getDeadline(remainingDayCount) {
	return addDays(getSeoulDate(Date.now()), remainingDayCount)
}

/** Stores only the fields that queries and rules read. */
function storePostings(postings) {
	const batch = context.firestore.batch()
	for (const { id = createId(), isSaved, ...fields } of postings) {
		batch.set(context.firestore.doc(`jobPostings/${id}`), {
			id,
			status: 'open',
			deadline: getDeadline(7),
			...fields
		})
		if (isSaved)
			batch.set(context.firestore.doc(`users/${member.id}/savedPostings/${id}`), {
				createdAt: 1
			})
	}
	return batch.commit()
}

function combineFields(departments, regions, hospitalSizes) {
	return departments.flatMap(department =>
		regions.flatMap(region =>
			hospitalSizes.map(hospitalSize => ({ department, region, hospitalSize }))
		)
	)
}

describe('the jobs list', () => {
	it.each(combineFields([null, 'surgery'], [null, 'KR-26'], [null, 'clinic']))(
		'applies %j to the list, the saved list and the count',
		async filters => {
			const postings = combineFields(
				['surgery', 'urology'],
				['KR-26', 'KR-11'],
				['clinic', 'general']
			)
			await storePostings(postings.map(posting => ({ ...posting, isSaved: true })))
			const activeFilters = Object.entries(filters).filter(([, value]) => value !== null)
			const expectedItems = Array(postings.length / 2 ** activeFilters.length).fill(
				Object.fromEntries(activeFilters)
			)

			expect((await fetchPostingPage(session, filters, null)).items).toMatchObject(
				expectedItems
			)
			expect((await fetchSavedPostingPage(session, filters, null)).items).toMatchObject(
				expectedItems
			)
			expect(await fetchPostingCount(session, filters)).toBe(expectedItems.length)
		}
	)

	it('holds only open, unexpired postings, the nearest deadline first', async () => {
		await storePostings([
			{ id: 'later', deadline: getDeadline(3) },
			{ id: 'today', deadline: getDeadline(0) },
			{ id: 'expired', deadline: getDeadline(-1) },
			{ id: 'draft', status: 'draft' },
			{ id: 'closed', status: 'closed' }
		])

		const { items } = await fetchPostingPage(session, EMPTY_POSTING_FILTERS, null)

		expect(items.map(({ id }) => id)).toEqual(['today', 'later'])
	})

	it('marks what the member has saved and applied to', async () => {
		await storePostings([{ isSaved: true }])
		await createApplication(member, await createJobPosting(await createRecruiter(context)))

		const { items } = await fetchPostingPage(session, EMPTY_POSTING_FILTERS, null)

		expect(items).toMatchObject([
			{ isSaved: true, applicationStatus: null },
			{ isSaved: false, applicationStatus: 'submitted' }
		])
	})

	it('pages through postings with one deadline without a gap or a repeat', async () => {
		await storePostings(Array(LIMITS.pageSize + 5).fill({}))

		const firstPage = await fetchPostingPage(session, EMPTY_POSTING_FILTERS, null)
		const lastPage = await fetchPostingPage(
			session,
			EMPTY_POSTING_FILTERS,
			firstPage.nextCursor
		)

		expect(lastPage.items).toHaveLength(5)
		expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(
			LIMITS.pageSize + 5
		)
	})

	it('costs the same reads at 1,000 and at 10,000 postings', async () => {
		async function countScreenReads() {
			getDocsFromServer.mockClear()
			await fetchPostingPage(session, EMPTY_POSTING_FILTERS, null)
			const matchCount = await fetchPostingCount(session, EMPTY_POSTING_FILTERS)
			const snapshots = await Promise.all(
				getDocsFromServer.mock.results.map(({ value }) => value)
			)
			// Firestore bills a query without results as one read.
			const documentReadCount = snapshots.reduce(
				(total, { size }) => total + Math.max(size, 1),
				0
			)
			return documentReadCount + Math.ceil(matchCount / COUNTED_MATCHES_PER_READ)
		}

		await storePostings(Array(1000).fill({}))
		const smallListReadCount = await countScreenReads()
		for (let batchIndex = 0; batchIndex < 9; batchIndex++)
			await storePostings(Array(1000).fill({}))

		expect([smallListReadCount, await countScreenReads()]).toEqual([24, 24])
	})
})

describe('fetchPostingListing', () => {
	it.each(['absent', 'draft', 'removed'])(
		'resolves to null for a posting that is %s',
		async postingId => {
			await storePostings([
				{ id: 'draft', status: 'draft' },
				{ id: 'removed', status: 'closed', isRemoved: true }
			])

			expect(await fetchPostingListing(session, postingId)).toBeNull()
		}
	)
})

describe('a posting’s applicants', () => {
	let recruiter, postingId

	beforeEach(async () => {
		recruiter = await createRecruiter(context)
		postingId = (await createApplication(member, await createJobPosting(recruiter))).postingId
	})

	it.each([
		[null, 1],
		['submitted', 1],
		['interview', 0]
	])('with status=%s number %d after the posting closes', async (status, expectedCount) => {
		await recruiter.callApi('closePosting', { postingId })

		const { items } = await fetchApplicantPage(
			connectSession(recruiter),
			{ postingId, status },
			null
		)

		expect(items).toHaveLength(expectedCount)
	})

	it('can each read their own application', async () => {
		const application = await fetchApplication(session, { postingId, applicantId: member.id })

		expect(application).toMatchObject({ postingId, status: 'submitted' })
	})

	it('are hidden from another recruiter', async () => {
		const otherSession = connectSession(await createRecruiter(context))

		expect(
			await fetchApplication(otherSession, { postingId, applicantId: member.id })
		).toBeNull()
	})
})
