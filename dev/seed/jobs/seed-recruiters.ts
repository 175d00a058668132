import type { PostingDetails } from '@core/jobs/posting.schema'

import { SEED_ACCOUNTS, type SeedAccount } from '../seed-accounts'
import type { SEED_HOSPITALS } from '../seed-people'

export type SeedHospital = keyof typeof SEED_HOSPITALS

interface SeedRecruiter {
	account: Pick<SeedAccount, 'id' | 'email' | 'name'>
	/** What every posting of the hospital shares. */
	details: Pick<PostingDetails, 'region' | 'hospitalSize' | 'contactPhone'>
}

export const SEED_RECRUITERS: Record<SeedHospital, SeedRecruiter> = {
	hanbit: {
		account: SEED_ACCOUNTS.recruiter,
		details: { region: 'KR-11', hospitalSize: 'tertiary', contactPhone: '02-000-0140' }
	},
	nuri: {
		account: SEED_ACCOUNTS.staff,
		details: { region: 'KR-11', hospitalSize: 'general', contactPhone: '02-000-0275' }
	},
	saebom: {
		account: { id: 'seed-jisu', email: 'jisu@example.com', name: 'Baek Jisu' },
		details: { region: 'KR-41', hospitalSize: 'clinic', contactPhone: '031-000-0318' }
	},
	daon: {
		account: { id: 'seed-sangwoo', email: 'sangwoo@example.com', name: 'Ko Sangwoo' },
		details: { region: 'KR-26', hospitalSize: 'hospital', contactPhone: '051-000-0462' }
	},
	haneul: {
		account: { id: 'seed-hyejin', email: 'hyejin@example.com', name: '유혜진' },
		details: { region: 'KR-30', hospitalSize: 'tertiary', contactPhone: '042-000-0591' }
	},
	pureun: {
		account: { id: 'seed-donghyun', email: 'donghyun@example.com', name: '양동현' },
		details: { region: 'KR-49', hospitalSize: 'general', contactPhone: '064-000-0623' }
	}
}

/** Hanbit's recruiter is a doctor, whom the members' seed creates. */
export const STAFFED_HOSPITALS: SeedHospital[] = ['nuri', 'saebom', 'daon', 'haneul', 'pureun']
