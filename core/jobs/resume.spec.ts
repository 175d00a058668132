import { compareResumeEntries, isOwnHospital } from './resume'
import { resumeContentSchema, resumeEntrySchema } from './resume.schema'
import { buildStarterResume, createResumeEntry } from './starter-resume'

const TODAY = '2027-01-09'

function buildEntry(overrides) {
	return { ...createResumeEntry('experience', '한빛대학교병원'), ...overrides }
}

describe('isOwnHospital', () => {
	it('matches the affiliation however it is spaced', () => {
		expect(
			isOwnHospital('한빛대학교병원', { affiliation: '한빛대학교 병원', entries: [] }, TODAY)
		).toBe(true)
	})

	it.each([
		['a current post', { to: null }, true],
		['training that ends next month', { type: 'training', to: '2027-02' }, true],
		['a post that ended last month', { to: '2026-12' }, false],
		['a school of the same name', { type: 'education' }, false]
	])('for %s with %j returns %s', (_, overrides, expected) => {
		const applicant = { affiliation: '', entries: [buildEntry(overrides)] }

		expect(isOwnHospital('한빛대학교병원', applicant, TODAY)).toBe(expected)
	})
})

describe('resume entries', () => {
	it('sort with the current one first', () => {
		const entries = [
			buildEntry({ from: '2015-03', to: '2019-02' }),
			buildEntry({ from: '2022-03', to: null }),
			buildEntry({ from: '2019-03', to: '2022-02' })
		]

		expect(entries.sort(compareResumeEntries).map(({ from }) => from)).toEqual([
			'2022-03',
			'2019-03',
			'2015-03'
		])
	})

	it('cannot end before they start', () => {
		const { error } = resumeEntrySchema.safeParse(
			buildEntry({ from: '2022-03', to: '2022-02' })
		)

		expect(error.issues).toMatchObject([
			{ path: ['to'], params: { errorCode: 'resume-period-reversed' } }
		])
	})
})

describe('buildStarterResume', () => {
	const doctor = {
		email: 'kim@example.com',
		specialty: 'surgery',
		school: null,
		latestCredential: { kind: 'licence', number: '124816', decision: 'approved' }
	}

	it('gives a doctor a valid resume with their workplace and licence', () => {
		const resume = resumeContentSchema.parse(buildStarterResume(doctor, 'Daon Hospital', 'en'))

		expect(resume.entries).toMatchObject([
			{ type: 'experience', org: 'Daon Hospital', note: 'Surgery' },
			{ type: 'licence', note: 'Medical licence no. 124816' }
		])
	})

	it('omits the licence that a student has only submitted', () => {
		const student = {
			...doctor,
			school: '아주대학교',
			latestCredential: { ...doctor.latestCredential, decision: null }
		}

		expect(buildStarterResume(student, '', 'en').entries).toMatchObject([
			{ type: 'education', org: 'Ajou University' }
		])
	})
})
