import { defineStrings } from '../i18n/define-strings'
import { conversationListStrings } from './strings/conversation-list.strings'
import { conversationSetupStrings } from './strings/conversation-setup.strings'
import { timelineStrings } from './strings/timeline.strings'

export const messagingStrings = defineStrings({
	en: { ...conversationListStrings.en, ...conversationSetupStrings.en, ...timelineStrings.en },
	ko: { ...conversationListStrings.ko, ...conversationSetupStrings.ko, ...timelineStrings.ko }
})
