import type { User } from '@core/account/user'
import type { Resume } from '@core/jobs/resume'
import type { ResumeEntry } from '@core/jobs/resume.schema'
import { buildStarterResume } from '@core/jobs/starter-resume'
import { specialtyNames } from '@core/reference/specialties'

import { SEED_HOSPITALS } from '../seed-people'

/** The starter resume, with a specialist's training and dates added. */
export function buildSeedResume(user: User, now: number): Resume {
	const resume = {
		...buildStarterResume(user, user.latestCredential?.affiliation ?? '', 'en'),
		contactPhone: '010-0000-4821',
		userId: user.id,
		updatedAt: now
	}
	if (user.specialty === null) return resume

	const graduationYear = new Date(now).getFullYear() - 9
	const specialtyName = specialtyNames.en[user.specialty]
	const datedEntries = resume.entries.map(entry => ({
		...entry,
		from: entry.type === 'licence' ? `${graduationYear}-02` : `${graduationYear + 5}-03`
	}))
	const earlierEntries: ResumeEntry[] = [
		{
			type: 'training',
			org: SEED_HOSPITALS.hanbit,
			from: `${graduationYear}-03`,
			to: `${graduationYear + 5}-02`,
			note: `Internship and residency, ${specialtyName}`
		},
		{
			type: 'education',
			org: 'Hanbit University',
			from: `${graduationYear - 6}-03`,
			to: `${graduationYear}-02`,
			note: 'Doctor of Medicine'
		}
	]
	return {
		...resume,
		introduction:
			'A board-certified specialist who enjoys teaching. Available with two months’ notice.',
		entries: [...datedEntries, ...earlierEntries]
	}
}
