import { accountStrings } from '../account/account.strings'
import { errorStrings } from '../api/error-codes'
import { credentialsStrings } from '../credentials/credentials.strings'
import { directoryStrings } from '../directory/directory.strings'
import { mediaStrings } from '../media/media.strings'
import { messagingStrings } from '../messaging/messaging.strings'
import { notificationsStrings } from '../notifications/notifications.strings'
import { regionNames } from '../reference/regions'
import { specialtyNames } from '../reference/specialties'
import { settingsStrings } from '../settings/settings.strings'
import { commonStrings } from './common.strings'
import type { Language } from './define-strings'

export const STRING_NAMESPACES = {
	account: accountStrings,
	common: commonStrings,
	credentials: credentialsStrings,
	directory: directoryStrings,
	errors: errorStrings,
	media: mediaStrings,
	messaging: messagingStrings,
	notifications: notificationsStrings,
	regions: regionNames,
	settings: settingsStrings,
	specialties: specialtyNames
}

type Namespaces = Record<string, Record<Language, object>>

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
