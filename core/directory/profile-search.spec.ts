import { getProfileSearchTerms, toSearchTerm } from './profile-search'

const DOCTOR = {
	name: '김서연',
	specialty: 'internalMedicine',
	school: null,
	affiliation: 'Hanbit University Hospital Bundang'
}
const STUDENT = { name: 'Lee Ji-ho', specialty: null, school: '고려대학교', affiliation: '' }

it.each([
	['family name', DOCTOR, '김'],
	['given name', DOCTOR, '서연'],
	['name typed with a space', DOCTOR, '김 서연'],
	['name in decomposed form', DOCTOR, '김서연'.normalize('NFD')],
	['initial consonants', DOCTOR, 'ㄱㅅㅇ'],
	['specialty in Korean', DOCTOR, '내과'],
	['specialty in English', DOCTOR, 'INTERNAL med'],
	['second word of the affiliation', DOCTOR, 'university'],
	['whole long affiliation', DOCTOR, DOCTOR.affiliation],
	['romanised name without its hyphen', STUDENT, 'jiho'],
	['school in Korean', STUDENT, '고려대'],
	['school in English', STUDENT, 'korea univ']
])('finds a member by the %s', (_, profile, query) => {
	expect(getProfileSearchTerms(profile)).toContain(toSearchTerm(query))
})

it.each(['박', 'ㄱㅁㅈ', 'surgery'])('does not find the member by %s', query => {
	expect(getProfileSearchTerms(DOCTOR)).not.toContain(toSearchTerm(query))
})
