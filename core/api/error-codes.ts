import { accountErrors } from '../account/account.errors'
import { adsErrors } from '../ads/ads.errors'
import { calendarErrors } from '../calendar/calendar.errors'
import { communityErrors } from '../community/community.errors'
import { deletionErrors } from '../deletion/deletion.errors'
import { evaluationsErrors } from '../evaluations/evaluations.errors'
import type { Language } from '../i18n/define-strings'
import { jobsErrors } from '../jobs/jobs.errors'
import { mediaErrors } from '../media/media.errors'
import { membersErrors } from '../members/members.errors'
import { messagingErrors } from '../messaging/messaging.errors'
import { moderationErrors } from '../moderation/moderation.errors'
import { newsErrors } from '../news/news.errors'
import { pointsErrors } from '../points/points.errors'
import { surveysErrors } from '../surveys/surveys.errors'
import { commonErrors } from './common.errors'

const DOMAIN_ERRORS = [
	commonErrors,
	accountErrors,
	mediaErrors,
	messagingErrors,
	communityErrors,
	jobsErrors,
	calendarErrors,
	newsErrors,
	adsErrors,
	evaluationsErrors,
	surveysErrors,
	pointsErrors,
	deletionErrors,
	membersErrors,
	moderationErrors
] as const

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never

/** A code is declared by giving it a message in its domain's `*.errors.ts`. */
export type ApiErrorCode = KeysOfEach<(typeof DOMAIN_ERRORS)[number]['en']>

function mergeMessages(language: Language): Record<ApiErrorCode, string> {
	return Object.assign({}, ...DOMAIN_ERRORS.map(errors => errors[language]))
}

export const errorStrings = { en: mergeMessages('en'), ko: mergeMessages('ko') }
