import { defineStrings } from '../i18n/define-strings'

export const calendarErrors = defineStrings({
	en: {
		'event-ends-before-start': 'Choose an end that is after the start.',
		'event-too-long': 'An event can last at most {{maxDayCount}} days.'
	},
	ko: {
		'event-ends-before-start': '종료 시각은 시작 시각보다 늦어야 해요.',
		'event-too-long': '일정은 최대 {{maxDayCount}}일까지 등록할 수 있어요.'
	}
})
