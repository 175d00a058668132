import type { Role } from '../account/user'
import type { Language } from '../i18n/define-strings'
import { getSchoolName } from '../reference/medical-schools'
import { type Specialty, specialtyNames } from '../reference/specialties'
import { directoryStrings } from './directory.strings'

export interface MemberDescription {
	role: Role | null
	specialty: Specialty | null
	school: string | null
	affiliation?: string
}

/** Returns a line such as `Surgery · Hanbit Hospital` or `Medical student · Ajou University`. */
export function formatMemberSubtitle(
	{ role, specialty, school, affiliation }: MemberDescription,
	language: Language
): string {
	const title = specialty
		? specialtyNames[language][specialty]
		: role && directoryStrings[language].roles[role]
	const organization = school ? getSchoolName(school, language) : affiliation
	return [title, organization].filter(Boolean).join(' · ')
}
