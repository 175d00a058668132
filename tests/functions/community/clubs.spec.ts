import { getClubBoardId } from '@core/community/board'

import { createDoctors, createVerifiedStudent } from '@tests/support/accounts'
import {
	createClub,
	createComment,
	createCommunity,
	createPost,
	listPostIds
} from '@tests/support/community'

async function createOwnedClub(overrides = {}) {
	const { context, author: owner, reader } = await createCommunity()
	const clubId = await createClub(owner, overrides)
	return { context, owner, reader, clubId, boardId: getClubBoardId(clubId) }
}

describe('creating and editing', () => {
	it('makes the creator its owner and only member, also when the request is repeated', async () => {
		const { owner, clubId } = await createOwnedClub()

		await createClub(owner, { clubId })

		expect(await owner.callApi('getClub', { clubId })).toMatchObject({
			isOwner: true,
			isMember: true,
			memberCount: 1
		})
	})

	it('refuses a retry with other details', async () => {
		const { owner, clubId } = await createOwnedClub()

		await expect(createClub(owner, { clubId, isStudentClub: true })).rejects.toMatchObject({
			code: 'already-saved'
		})
	})

	it('refuses a name of 41 characters', async () => {
		await expect(createOwnedClub({ name: '산'.repeat(41) })).rejects.toMatchObject({
			message: 'name.length is 41; the maximum is 40'
		})
	})

	it('lets only the owner edit it', async () => {
		const { owner, reader, clubId } = await createOwnedClub()
		const changes = {
			clubId,
			name: '주말 등산회',
			description: '한 달에 한 번',
			topic: 'sports'
		}

		await expect(reader.callApi('updateClub', changes)).rejects.toMatchObject({
			code: 'permission-denied'
		})
		await owner.callApi('updateClub', changes)

		expect((await reader.callApi('searchClubs', { phrase: '등산' })).items).toMatchObject([
			{ name: '주말 등산회' }
		])
	})
})

describe('gates', () => {
	it('lets anyone read the board', async () => {
		const { owner, reader, boardId } = await createOwnedClub()
		const postId = await createPost(owner, { boardId })

		expect(await listPostIds(reader, { boardId })).toEqual([postId])
	})

	it('lets only members post and comment', async () => {
		const { owner, reader, boardId } = await createOwnedClub()
		const postId = await createPost(owner, { boardId })
		const refusal = { code: 'club-membership-required' }

		await expect(createPost(reader, { boardId })).rejects.toMatchObject(refusal)
		await expect(createComment(reader, postId)).rejects.toMatchObject(refusal)
	})

	it('lets a student join and post in a student club', async () => {
		const { context, clubId, boardId } = await createOwnedClub({ isStudentClub: true })
		const student = await createVerifiedStudent(context)

		await student.callApi('joinClub', { clubId })
		const postId = await createPost(student, { boardId })

		expect(await student.callApi('getPost', { postId })).toMatchObject({
			clubName: 'Weekend hikers'
		})
	})

	it("stops a student from joining or creating a doctors' club", async () => {
		const { context, clubId } = await createOwnedClub()
		const student = await createVerifiedStudent(context)

		await expect(student.callApi('joinClub', { clubId })).rejects.toMatchObject({
			code: 'doctors-only'
		})
		await expect(createClub(student)).rejects.toMatchObject({ code: 'doctors-only' })
	})
})

describe('membership', () => {
	it('counts each of many concurrent and repeated joins once', async () => {
		const { context, owner, clubId } = await createOwnedClub()
		const members = await createDoctors(context, 10)

		await Promise.all(
			[...members, ...members].map(member => member.callApi('joinClub', { clubId }))
		)

		expect(await owner.callApi('getClub', { clubId })).toMatchObject({
			memberCount: 11,
			isOwner: true
		})
	})

	it('passes ownership to the longest-standing member when the owner leaves', async () => {
		const { context, owner, reader, clubId } = await createOwnedClub()
		for (const member of [reader, ...(await createDoctors(context, 2))])
			await member.callApi('joinClub', { clubId })

		await owner.callApi('leaveClub', { clubId })

		expect(await reader.callApi('getClub', { clubId })).toMatchObject({
			isOwner: true,
			memberCount: 3
		})
	})

	it('skips a successor who leaves at the same time', async () => {
		const { context, owner, reader, clubId } = await createOwnedClub()
		const [successor] = await createDoctors(context, 1)
		for (const member of [successor, reader]) await member.callApi('joinClub', { clubId })

		await Promise.all([owner, successor].map(member => member.callApi('leaveClub', { clubId })))

		expect(await reader.callApi('getClub', { clubId })).toMatchObject({
			isOwner: true,
			memberCount: 1
		})
	})

	it('unlists a club that has lost its last member', async () => {
		const { owner, reader, clubId } = await createOwnedClub()

		await owner.callApi('leaveClub', { clubId })

		expect((await reader.callApi('searchClubs', { phrase: '' })).items).toEqual([])
	})

	it('gives an empty club to the next member who joins', async () => {
		const { owner, reader, clubId } = await createOwnedClub()
		await owner.callApi('leaveClub', { clubId })

		await reader.callApi('joinClub', { clubId })

		expect(await reader.callApi('getClub', { clubId })).toMatchObject({ isOwner: true })
	})

	it('anonymity: the member list and its cursor show neither the time nor the order of joining', async () => {
		const { context, owner, reader, clubId } = await createOwnedClub()
		const members = await createDoctors(context, 20)
		context.setTime('2027-03-01T00:00:00Z')
		await Promise.all(members.map(member => member.callApi('joinClub', { clubId })))

		const firstPage = await reader.callApi('listClubMembers', { clubId })
		const secondPage = await reader.callApi('listClubMembers', {
			clubId,
			cursor: firstPage.nextCursor
		})

		expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
			[owner, ...members].map(({ id }) => id).sort()
		)
		expect(JSON.stringify(firstPage)).not.toContain(String(context.getTime()))
	})
})

describe('lists', () => {
	it("pages the caller's clubs", async () => {
		const { context, reader } = await createCommunity()
		context.setTime('2027-03-01T00:00:00Z')
		const clubIds = await Promise.all(
			(await createDoctors(context, 21)).map(owner => createClub(owner))
		)
		await Promise.all(clubIds.map(clubId => reader.callApi('joinClub', { clubId })))

		const firstPage = await reader.callApi('listMyClubs', {})
		const secondPage = await reader.callApi('listMyClubs', { cursor: firstPage.nextCursor })

		expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
			clubIds.sort()
		)
	})

	it('suggests only clubs that the caller can still join', async () => {
		const { context, owner } = await createOwnedClub()
		const student = await createVerifiedStudent(context)
		const openClubId = await createClub(owner, { isStudentClub: true })
		const ownClubId = await createClub(student, { isStudentClub: true })

		expect(await student.callApi('getCommunityHome', {})).toMatchObject({
			myClubs: [{ id: ownClubId }],
			suggestedClubs: [{ id: openClubId }]
		})
	})
})
