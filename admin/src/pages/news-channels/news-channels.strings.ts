import { defineStrings } from '@core/i18n/define-strings'

export const consoleNewsChannelsStrings = defineStrings({
	en: {
		description: 'Each channel’s RSS or Atom feed is imported every {{minuteCount}} minutes.',
		add: 'New channel',
		edit: 'Edit channel',
		submit: 'Save and import',
		deleted: 'Channel deleted',
		deleteTitle: 'Delete this channel?',
		deleteMessage: '“{{name}}” and all of its articles will leave the app.',
		emptyTitle: 'No channels yet',
		emptyMessage: 'Choose “New channel” and enter the feed of a medical outlet.',
		importNow: 'Import now',
		lastImport: 'Last import',
		statuses: { none: 'Not imported yet', succeeded: 'Working', failed: 'Failed' },
		addedCount: 'New articles: {{addedCount}}',
		skippedCount: 'Skipped for lack of a title or web link: {{skippedCount}}',
		fields: { name: 'Name', feedUrl: 'Feed address', timeZone: 'Time zone' },
		nameHint: 'Members see this on each article.',
		timeZoneHint: 'Applies to article dates that state no zone.'
	},
	ko: {
		description: '각 채널의 RSS·Atom 피드를 {{minuteCount}}분마다 가져와요.',
		add: '새 채널',
		edit: '채널 수정',
		submit: '저장하고 가져오기',
		deleted: '채널을 삭제했어요',
		deleteTitle: '채널을 삭제할까요?',
		deleteMessage: '“{{name}}” 채널과 모든 기사가 앱에서 사라져요.',
		emptyTitle: '아직 채널이 없어요',
		emptyMessage: '“새 채널”을 눌러 의료 매체의 피드를 등록해 보세요.',
		importNow: '지금 가져오기',
		lastImport: '최근 가져오기',
		statuses: { none: '가져오기 전', succeeded: '정상', failed: '실패' },
		addedCount: '새 기사 {{addedCount}}건',
		skippedCount: '제목이나 웹 링크가 없어 {{skippedCount}}건 제외',
		fields: { name: '이름', feedUrl: '피드 주소', timeZone: '시간대' },
		nameHint: '회원에게 기사마다 표시돼요.',
		timeZoneHint: '시간대가 표시되지 않은 기사 날짜에 적용돼요.'
	}
})
