import type { User } from '../account/user'
import type { Language } from '../i18n/define-strings'
import { getSchoolName } from '../reference/medical-schools'
import { specialtyNames } from '../reference/specialties'
import type { ResumeContent, ResumeEntry, ResumeEntryType } from './resume.schema'
import { resumeStrings } from './strings/resume.strings'

export function createResumeEntry(type: ResumeEntryType, org = '', note = ''): ResumeEntry {
	return { type, org, from: null, to: null, note }
}

/** Returns the resume of a member who has not saved one: what their profile and credential say. */
export function buildStarterResume(
	{ email, latestCredential, school, specialty }: User,
	affiliation: string,
	language: Language
): ResumeContent {
	const { licenceIssuer, licenceNumber } = resumeStrings[language].starterResume
	const specialtyName = specialty ? specialtyNames[language][specialty] : ''
	const entries: ResumeEntry[] = []

	if (affiliation) entries.push(createResumeEntry('experience', affiliation, specialtyName))
	if (school) entries.push(createResumeEntry('education', getSchoolName(school, language)))
	if (latestCredential?.kind === 'licence' && latestCredential.decision === 'approved') {
		const note = `${licenceNumber} ${latestCredential.number}`
		entries.push(createResumeEntry('licence', licenceIssuer, note))
	}
	return { contactEmail: email, contactPhone: '', introduction: '', entries }
}
