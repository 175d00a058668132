import { accountStrings } from '../account/account.strings'
import { adsStrings } from '../ads/ads.strings'
import { errorStrings } from '../api/error-codes'
import { calendarStrings } from '../calendar/calendar.strings'
import { communityStrings } from '../community/community.strings'
import { credentialsStrings } from '../credentials/credentials.strings'
import { deletionStrings } from '../deletion/deletion.strings'
import { directoryStrings } from '../directory/directory.strings'
import { evaluationsStrings } from '../evaluations/evaluations.strings'
import { jobsStrings } from '../jobs/jobs.strings'
import { mediaStrings } from '../media/media.strings'
import { messagingStrings } from '../messaging/messaging.strings'
import { moderationStrings } from '../moderation/moderation.strings'
import { newsStrings } from '../news/news.strings'
import { notificationsStrings } from '../notifications/notifications.strings'
import { pointsStrings } from '../points/points.strings'
import { regionNames } from '../reference/regions'
import { specialtyNames } from '../reference/specialties'
import { settingsStrings } from '../settings/settings.strings'
import { surveysStrings } from '../surveys/surveys.strings'
import { commonStrings } from './common.strings'
import type { Language } from './define-strings'

export const STRING_NAMESPACES = {
	account: accountStrings,
	ads: adsStrings,
	calendar: calendarStrings,
	common: commonStrings,
	community: communityStrings,
	credentials: credentialsStrings,
	deletion: deletionStrings,
	directory: directoryStrings,
	errors: errorStrings,
	evaluations: evaluationsStrings,
	jobs: jobsStrings,
	media: mediaStrings,
	messaging: messagingStrings,
	moderation: moderationStrings,
	news: newsStrings,
	notifications: notificationsStrings,
	points: pointsStrings,
	regions: regionNames,
	settings: settingsStrings,
	specialties: specialtyNames,
	surveys: surveysStrings
}

export type Namespaces = Record<string, Record<Language, object>>

/** The shape from which i18next derives the valid keys. */
export type StringResources<Source extends Namespaces = typeof STRING_NAMESPACES> = {
	[Namespace in keyof Source]: Source[Namespace]['en']
}

function selectLanguage(namespaces: Namespaces, language: Language): Record<string, object> {
	return Object.fromEntries(
		Object.entries(namespaces).map(([name, strings]) => [name, strings[language]])
	)
}

/** Returns i18next's `resources` option. */
export function getResources(namespaces: Namespaces): Record<Language, Record<string, object>> {
	return { en: selectLanguage(namespaces, 'en'), ko: selectLanguage(namespaces, 'ko') }
}
