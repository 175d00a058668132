import { defineStrings } from '@core/i18n/define-strings'

export const consoleAdsStrings = defineStrings({
	en: {
		description:
			'One ad follows every {{itemCount}} items of a list. Ads in the same list take turns.',
		filters: { current: 'Active and scheduled', ended: 'Ended' },
		statuses: { scheduled: 'Scheduled', active: 'Active', ended: 'Ended' },
		placements: { feed: 'Community', news: 'News', jobs: 'Jobs' },
		add: 'New ad',
		edit: 'Edit ad',
		publish: 'Publish',
		saved: 'Ad saved',
		deleted: 'Ad deleted',
		deleteTitle: 'Delete this ad?',
		deleteMessage: '“{{title}}” will stop showing, and its image will be deleted.',
		emptyTitles: { current: 'No active or scheduled ads', ended: 'No ended ads' },
		emptyMessage: 'Choose “New ad” to upload an image and set its dates.',
		preview: 'Preview in the app',
		imageHint: 'JPEG, PNG or WebP. It is cropped from its centre to {{width}} × {{height}}.',
		fields: {
			placement: 'List',
			advertiser: 'Advertiser',
			title: 'Headline',
			image: 'Image',
			targetUrl: 'Link',
			activeFrom: 'First day',
			activeTo: 'Last day'
		}
	},
	ko: {
		description:
			'목록의 항목 {{itemCount}}개마다 광고가 하나 표시돼요. 같은 목록의 광고는 번갈아 나와요.',
		filters: { current: '게재 중·예정', ended: '종료' },
		statuses: { scheduled: '예정', active: '게재 중', ended: '종료' },
		placements: { feed: '커뮤니티', news: '뉴스', jobs: '채용' },
		add: '새 광고',
		edit: '광고 수정',
		publish: '게시',
		saved: '광고를 저장했어요',
		deleted: '광고를 삭제했어요',
		deleteTitle: '광고를 삭제할까요?',
		deleteMessage: '“{{title}}” 광고의 게재가 중단되고 이미지도 삭제돼요.',
		emptyTitles: {
			current: '게재 중이거나 예정된 광고가 없어요',
			ended: '종료된 광고가 없어요'
		},
		emptyMessage: '“새 광고”를 눌러 이미지를 올리고 기간을 정해 보세요.',
		preview: '앱 미리보기',
		imageHint: 'JPEG, PNG, WebP. 가운데를 기준으로 {{width}} × {{height}} 크기에 맞춰 잘라요.',
		fields: {
			placement: '게재 위치',
			advertiser: '광고주',
			title: '광고 문구',
			image: '이미지',
			targetUrl: '링크',
			activeFrom: '시작일',
			activeTo: '종료일'
		}
	}
})
