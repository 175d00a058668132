import { defineStrings } from '../i18n/define-strings'

export const newsErrors = defineStrings({
	en: {
		'news-channel-limit': 'There can be at most {{maxCount}} channels. Delete one first.',
		'feed-duplicate': 'Another channel already uses this feed.',
		'feed-private-address':
			'This address leads to a private network. Use the public address of the feed.',
		'feed-unreachable': 'We could not reach the publisher. Check the address.',
		'feed-http-error': 'The publisher answered with error {{status}}. Check the address.',
		'feed-timeout': 'The publisher did not answer within {{maxSeconds}} seconds.',
		'feed-too-large': 'The feed is larger than {{maxMegabytes}} MB.',
		'feed-malformed':
			'This is not a readable RSS or Atom feed. Use the address of the feed, not of the site.',
		'feed-wrong-encoding':
			'The text is not in the encoding that the feed declares. Ask the publisher to correct it.'
	},
	ko: {
		'news-channel-limit':
			'채널은 최대 {{maxCount}}개까지 등록할 수 있어요. 먼저 하나를 삭제해 주세요.',
		'feed-duplicate': '다른 채널에서 이미 사용 중인 피드예요.',
		'feed-private-address':
			'사설 네트워크로 연결되는 주소예요. 피드의 공개 주소를 입력해 주세요.',
		'feed-unreachable': '매체 서버에 연결하지 못했어요. 주소를 확인해 주세요.',
		'feed-http-error': '매체 서버가 {{status}} 오류로 응답했어요. 주소를 확인해 주세요.',
		'feed-timeout': '매체 서버가 {{maxSeconds}}초 안에 응답하지 않았어요.',
		'feed-too-large': '피드가 {{maxMegabytes}}MB를 넘어요.',
		'feed-malformed':
			'읽을 수 있는 RSS·Atom 피드가 아니에요. 사이트 주소가 아닌 피드 주소를 입력해 주세요.',
		'feed-wrong-encoding':
			'피드에 표시된 인코딩과 실제 인코딩이 달라요. 매체에 수정을 요청해 주세요.'
	}
})
