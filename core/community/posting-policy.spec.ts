import { getBoard } from './board'
import { canPostToBoard, isAuthorEasyToGuess } from './posting-policy'

const MEMBERS = {
	surgeon: { role: 'doctor', specialty: 'surgery' },
	intern: { role: 'doctor', specialty: null },
	student: { role: 'student', specialty: null }
}

describe('canPostToBoard', () => {
	it.each([
		['surgeon', 'anonymous', null],
		['student', 'anonymous', null],
		['surgeon', 'field-surgery', null],
		['surgeon', 'club-a', { isStudentClub: false, isMember: true }],
		['surgeon', 'club-a', { isStudentClub: true, isMember: true }],
		['student', 'club-a', { isStudentClub: true, isMember: true }]
	])('allows the %s on %s with club=%j', (member, boardId, club) => {
		expect(canPostToBoard(MEMBERS[member], getBoard(boardId), club)).toEqual({
			isAllowed: true
		})
	})

	it.each([
		['surgeon', 'field-internalMedicine', null, 'specialty-required'],
		['intern', 'field-surgery', null, 'specialty-required'],
		['student', 'field-surgery', null, 'doctors-only'],
		['student', 'club-a', { isStudentClub: false, isMember: true }, 'doctors-only'],
		['student', 'club-a', { isStudentClub: true, isMember: false }, 'club-membership-required'],
		['surgeon', 'club-a', null, 'club-membership-required']
	])('refuses the %s on %s with club=%j as %s', (member, boardId, club, reason) => {
		expect(canPostToBoard(MEMBERS[member], getBoard(boardId), club)).toEqual({
			isAllowed: false,
			reason
		})
	})
})

it('counts an author as easy to guess below five club members', () => {
	expect([4, 5].map(memberCount => isAuthorEasyToGuess({ memberCount }))).toEqual([true, false])
})
