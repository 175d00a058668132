import type { User } from '@core/account/user'
import type { CredentialDetails } from '@core/credentials/credential.schema'
import { credentialsStrings } from '@core/credentials/credentials.strings'
import type { Specialty } from '@core/reference/specialties'

import { SEED_ACCOUNTS, type SeedAccount } from './seed-accounts'

export const SEED_HOSPITALS = {
	hanbit: 'Hanbit University Hospital',
	nuri: 'Nuri General Hospital',
	saebom: 'Saebom Medical Center',
	daon: 'Daon Hospital',
	haneul: '하늘대학교병원',
	pureun: '푸른솔종합병원'
}

type Qualification = Omit<CredentialDetails, 'name'>

export interface SeedPerson {
	account: Pick<SeedAccount, 'id' | 'email' | 'name'> & { deviceSecretKey?: string }
	qualification: Qualification
	biography?: string
	/** Defaults to a member who was verified long ago. */
	overrides?: Partial<User>
	submittedHoursAgo?: number
}

function describeDoctor(
	number: string,
	specialty: Specialty | null,
	affiliation: string
): Qualification {
	return { role: 'doctor', number, specialty, school: null, affiliation }
}

function describeStudent(number: string, school: string): Qualification {
	return { role: 'student', number, specialty: null, school, affiliation: '' }
}

function describeColleague(handle: string, name: string): SeedPerson['account'] {
	return { id: `seed-${handle}`, email: `${handle}@example.com`, name }
}

const { hanbit, nuri, saebom, daon, haneul, pureun } = SEED_HOSPITALS

/** Verified members without a test login, who write most of the seeded content. */
export const SEED_COLLEAGUES: SeedPerson[] = [
	{
		account: describeColleague('taeyang', '송태양'),
		qualification: describeDoctor('131208', 'emergencyMedicine', haneul)
	},
	{
		account: describeColleague('eunji', '임은지'),
		qualification: describeDoctor('118734', 'anesthesiology', hanbit)
	},
	{
		account: describeColleague('junho', '신준호'),
		qualification: describeDoctor('109562', 'orthopedicSurgery', daon)
	},
	{
		account: describeColleague('sora', '권소라'),
		qualification: describeDoctor('127719', 'psychiatry', pureun)
	},
	{
		account: describeColleague('hyunwoo', '황현우'),
		qualification: describeDoctor('122045', 'internalMedicine', nuri)
	},
	{
		account: describeColleague('dain', '문다인'),
		qualification: describeDoctor('142388', null, haneul)
	},
	{
		account: describeColleague('yerin', 'Ahn Yerin'),
		qualification: describeDoctor('116903', 'familyMedicine', saebom)
	},
	{
		account: describeColleague('siwoo', 'Ryu Siwoo'),
		qualification: describeDoctor('104477', 'surgery', nuri)
	},
	{
		account: describeColleague('chaewon', '서채원'),
		qualification: describeStudent('2023104417', '부산대학교')
	},
	{
		account: describeColleague('gunwoo', '남건우'),
		qualification: describeStudent('2022310952', '전남대학교')
	}
]

const PENDING: Partial<User> = { verification: 'pending' }

export const SEED_PEOPLE: SeedPerson[] = [
	{
		account: SEED_ACCOUNTS.surgeon,
		qualification: describeDoctor('124816', 'surgery', hanbit),
		biography: 'Trauma and acute care surgery. On a mountain most weekends.'
	},
	{
		account: SEED_ACCOUNTS.internist,
		qualification: describeDoctor('119352', 'internalMedicine', hanbit),
		biography: 'Cardiology fellow. Happy to look at a tracing at any hour.'
	},
	{ account: SEED_ACCOUNTS.student, qualification: describeStudent('2022191034', '아주대학교') },
	{
		account: SEED_ACCOUNTS.recruiter,
		qualification: describeDoctor('87214', 'surgery', hanbit),
		overrides: { isRecruiter: true, recruiterHospitalName: hanbit }
	},
	{
		account: SEED_ACCOUNTS.moderator,
		qualification: describeDoctor('98531', 'preventiveMedicine', saebom),
		overrides: { isModerator: true }
	},
	{
		account: SEED_ACCOUNTS.pediatrician,
		qualification: describeDoctor('121760', 'pediatrics', saebom)
	},
	{ account: SEED_ACCOUNTS.resident, qualification: describeDoctor('139025', 'surgery', hanbit) },
	{
		account: SEED_ACCOUNTS.radiologist,
		qualification: describeDoctor('113948', 'radiology', nuri)
	},
	...SEED_COLLEAGUES,
	{
		account: SEED_ACCOUNTS.pending,
		qualification: describeDoctor('140456', 'internalMedicine', daon),
		overrides: PENDING,
		submittedHoursAgo: 6
	},
	{
		account: describeColleague('haram', 'Cho Haram'),
		qualification: describeStudent('2024220118', '충남대학교'),
		overrides: PENDING,
		submittedHoursAgo: 19
	},
	// The surgeon holds this licence number, so the review shows the duplicate warning.
	{
		account: describeColleague('taeho', 'Jang Taeho'),
		qualification: describeDoctor('124816', 'dermatology', ''),
		overrides: PENDING,
		submittedHoursAgo: 2
	},
	{
		account: SEED_ACCOUNTS.rejected,
		qualification: describeDoctor('135671', 'neurology', nuri),
		overrides: {
			verification: 'rejected',
			rejectReason: credentialsStrings.en.presetReasons.unreadable
		},
		submittedHoursAgo: 30
	}
]
