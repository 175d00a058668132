import { defineStrings } from '../i18n/define-strings'
import { boardStrings } from './strings/board.strings'
import { clubStrings } from './strings/club.strings'
import { composerStrings } from './strings/composer.strings'
import { threadStrings } from './strings/thread.strings'

export const communityStrings = defineStrings({
	en: { ...boardStrings.en, ...composerStrings.en, ...threadStrings.en, club: clubStrings.en },
	ko: { ...boardStrings.ko, ...composerStrings.ko, ...threadStrings.ko, club: clubStrings.ko }
})
