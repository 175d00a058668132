import { detectPersonalData } from './personal-data'

describe('detectPersonalData', () => {
	it.each([
		'900101-1234567',
		'9001011234567',
		'주민번호900101 - 2234567입니다',
		'９００１０１－１２３４５６７',
		'030215–5234567'
	])('finds the resident registration number in %s', text =>
		expect(detectPersonalData(text)).toBe('residentNumber')
	)

	it.each([
		'010-1234-5678',
		'01012345678',
		'연락처010 1234 5678로',
		'010.1234.5678',
		'+82 10-1234-5678',
		'(02) 123-4567',
		'051)123-4567',
		'０１０－１２３４－５６７８'
	])('finds the phone number in %s', text => expect(detectPersonalData(text)).toBe('phoneNumber'))

	it.each([
		'BP 120/80, Hb 10.2',
		'2027-03-01 14:30',
		'₩18,000,000',
		'ISBN 9788912345678',
		'PMID 31234567',
		'901301-1234567'
	])('finds nothing in %s', text => expect(detectPersonalData(text)).toBeNull())
})
