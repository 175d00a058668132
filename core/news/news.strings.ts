import { defineStrings } from '../i18n/define-strings'

export const newsStrings = defineStrings({
	en: {
		title: 'News',
		emptyTitle: 'No articles yet',
		emptyMessage: 'New articles arrive through the day.'
	},
	ko: {
		title: '뉴스',
		emptyTitle: '아직 기사가 없어요',
		emptyMessage: '의료 매체의 새 기사가 수시로 올라와요.'
	}
})
