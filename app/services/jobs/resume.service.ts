import { doc, setDoc } from 'firebase/firestore'

import type { User } from '@core/account/user'
import type { Language } from '@core/i18n/define-strings'
import { type Resume, getResumePath } from '@core/jobs/resume'
import type { ResumeContent } from '@core/jobs/resume.schema'
import { buildStarterResume } from '@core/jobs/starter-resume'

import { fetchProfile } from '../directory/profile.service'
import { commitWrite, fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'

export interface OwnResume {
	content: ResumeContent
	/** False while `content` is only what the profile says. */
	isStored: boolean
	/** The workplace on the member's profile. */
	affiliation: string
}

export async function fetchOwnResume(
	session: Session,
	user: User,
	language: Language
): Promise<OwnResume> {
	const [resume, profile] = await Promise.all([
		fetchRecord<Resume>(doc(session.firestore, getResumePath(user.id))),
		fetchProfile(session, user.id)
	])
	const affiliation = profile?.affiliation ?? ''
	return {
		content: resume ?? buildStarterResume(user, affiliation, language),
		isStored: resume !== null,
		affiliation
	}
}

export function saveResume(
	{ connection, firestore, userId }: Session,
	content: ResumeContent
): Promise<void> {
	const resume: Resume = { ...content, userId, updatedAt: Date.now() }
	return commitWrite({ connection, firestore }, () =>
		setDoc(doc(firestore, getResumePath(userId)), resume)
	)
}
